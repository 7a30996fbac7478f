/** `driverId` is omitted when the caller is the driver. */
export function useOpenChat(): (thread: { parcelId: string; driverId?: string }) => void {
  return () => undefined;
}
