import type { PlatformOSType } from 'react-native';

import type { PrivateStop } from '@api/types.gen';

type Address = Pick<
  PrivateStop,
  'addressLine' | 'postcode' | 'townName' | 'latitude' | 'longitude' | 'isApproximate'
>;

/** Formats `82400 Valence`, or `Valence (82)` when the postcode is unknown. */
export function formatTown({ postcode, townName }: Address): string {
  return postcode ? `${postcode} ${townName.replace(/ \(\w{2}\)$/, '')}` : townName;
}

/**
 * Returns a link for the device's maps app. An approximate position is only the town's centre, so
 * the app is asked to search for the address near it.
 */
export function createMapsUrl(address: Address, platform: PlatformOSType): string {
  const position = `${address.latitude},${address.longitude}`;
  const query = encodeURIComponent(`${address.addressLine}, ${formatTown(address)}`);
  if (platform === 'android') {
    return `geo:${position}?q=${address.isApproximate ? query : position}`;
  }
  return address.isApproximate
    ? `https://maps.apple.com/?q=${query}&sll=${position}`
    : `https://maps.apple.com/?daddr=${position}&dirflg=d`;
}
