import type { Coordinates } from '@api/types.gen';

export type LocationFailure = 'denied' | 'unavailable';

export type PositionResult =
  | { position: Coordinates; failure?: undefined }
  | { position?: undefined; failure: LocationFailure };

/** Positions are rounded to 0.01°, about 1 km, so that an exact one never leaves the phone. */
export interface LocationService {
  /** Shows the system's permission prompt when the user has not answered it yet. */
  requestPosition: () => Promise<PositionResult>;
  /** Never shows a prompt. */
  readPosition: () => Promise<PositionResult>;
  /** Call it before the app renders: the system can start the bundle with no screen. */
  setUpdateListener: (listener: (position: Coordinates) => Promise<void>) => void;
  /** Starts an update about every 15 s, in the background too. It must be called in the foreground. */
  startUpdates: (notification: { title: string; body: string }) => Promise<void>;
  stopUpdates: () => Promise<void>;
}
