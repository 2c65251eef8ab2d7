export function useTrackerUpkeep(): void {}
