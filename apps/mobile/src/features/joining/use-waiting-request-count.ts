export function useWaitingRequestCount(): number {
  return 0;
}
