export function useFriendRequestCount(): number {
  return 0;
}
