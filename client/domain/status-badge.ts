import type { ParcelStatus } from '@api/types.gen';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { Translate } from '@/i18n/translate';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

const TONES_BY_STATUS: Record<ParcelStatus, Tone> = {
  draft: 'neutral',
  published: 'sender',
  booked: 'driver',
  picked_up: 'inTransit',
  delivered: 'success',
  completed: 'success',
  paid_out: 'success',
  cancelled: 'neutral',
  disputed: 'warning',
};

export function getStatusBadge(status: ParcelStatus, t: Translate): BadgeProps {
  return { label: t(`common.statuses.${status}`), tone: TONES_BY_STATUS[status] };
}
