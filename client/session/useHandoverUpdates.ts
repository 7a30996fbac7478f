export function useHandoverUpdates(): void {}
