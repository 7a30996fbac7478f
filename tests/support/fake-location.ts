import type { Coordinates } from '@api/types.gen';
import type { LocationService, PositionResult } from '@/platform/location-service';

export class FakeLocation implements LocationService {
  /** A prompt turns `undetermined` into `granted`. */
  permission: 'granted' | 'denied' | 'undetermined' = 'undetermined';
  /** Lyon. */
  position = { latitude: 45.76, longitude: 4.84 };
  isUpdating = false;
  private updateListener?: (position: Coordinates) => Promise<void>;

  readonly readPosition = async (): Promise<PositionResult> =>
    this.permission === 'granted' ? { position: this.position } : { failure: 'denied' };

  readonly requestPosition = () => {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.readPosition();
  };

  readonly setUpdateListener = (listener: (position: Coordinates) => Promise<void>) => {
    this.updateListener = listener;
  };

  readonly startUpdates = async () => {
    this.isUpdating = true;
  };

  readonly stopUpdates = async () => {
    this.isUpdating = false;
  };

  /** Moves the phone, and reports the position while updates are on, as the system would. */
  async moveTo(position: Coordinates) {
    this.position = position;
    if (this.isUpdating) {
      await this.updateListener?.(position);
    }
  }
}
