export function useFriendSync(): void {}
