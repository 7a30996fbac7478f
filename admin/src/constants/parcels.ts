import type { ParcelStatus } from '@api/types.gen';
import type { Tone } from './tones';

export const PARCEL_STATUS_LABELS: Record<ParcelStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  booked: 'Booked',
  picked_up: 'Picked up',
  delivered: 'Delivered',
  completed: 'Completed',
  paid_out: 'Paid out',
  cancelled: 'Cancelled',
  disputed: 'Disputed',
};

export const PARCEL_STATUS_TONES: Record<ParcelStatus, Tone> = {
  draft: 'neutral',
  published: 'neutral',
  booked: 'primary',
  picked_up: 'progress',
  delivered: 'success',
  completed: 'success',
  paid_out: 'success',
  cancelled: 'danger',
  disputed: 'warning',
};
