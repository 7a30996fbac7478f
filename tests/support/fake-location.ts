import type { LocationService, PositionResult } from '@/platform/location-service';

export class FakeLocation implements LocationService {
  /** A prompt turns `undetermined` into `granted`. */
  permission: 'granted' | 'denied' | 'undetermined' = 'undetermined';
  /** Lyon. */
  position = { latitude: 45.76, longitude: 4.84 };

  readonly readPosition = async (): Promise<PositionResult> =>
    this.permission === 'granted' ? { position: this.position } : { failure: 'denied' };

  readonly requestPosition = () => {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.readPosition();
  };
}
