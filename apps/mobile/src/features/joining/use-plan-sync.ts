export function usePlanSync(): void {}
