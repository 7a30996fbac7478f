import type { ParcelDetail } from '@api/types.gen';

export type ParcelAvailability = 'own' | 'booked' | 'open' | 'offered' | 'reserved' | 'closed';

/** The state that decides Parcel detail's notice and actions. */
export function getParcelAvailability({
  viewerRole,
  allowedActions,
}: Pick<ParcelDetail, 'viewerRole' | 'allowedActions'>): ParcelAvailability {
  switch (viewerRole) {
    case 'sender':
      return 'own';
    case 'driver':
      return 'booked';
    case 'visitor':
      if (allowedActions.includes('offer')) {
        return 'open';
      }
      if (allowedActions.includes('withdraw_offer')) {
        return 'offered';
      }
      // A parcel that is held for another driver can reopen, so its sender still takes messages.
      return allowedActions.includes('message') ? 'reserved' : 'closed';
  }
}
