export function useNotifications(): void {}
