import { createTrackingLink } from '@api/sdk.gen';
import type { StopName } from '@api/types.gen';
import type { TestUser } from './api';

export async function createTrackingUrl(
  { sender, parcelId }: { sender: TestUser; parcelId: string },
  stopName: StopName = 'drop',
) {
  return (await createTrackingLink({ client: sender.client, path: { parcelId, stopName } })).data
    .url;
}
