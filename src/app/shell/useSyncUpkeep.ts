export function useSyncUpkeep(): void {}
