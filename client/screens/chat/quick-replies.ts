import type { ParcelStatus } from '@api/types.gen';
import type { Role } from '@/constants/colors';
import type { chat } from '@/i18n/en/chat';

type QuickReply = keyof typeof chat.quickReplies;

interface QuickReplyContext {
  role: Role;
  status: ParcelStatus;
  /** Whether the conversation's driver is the one who was booked. */
  isBookedDriver: boolean;
  hasOffer: boolean;
}

export function listQuickReplies({
  role,
  status,
  isBookedDriver,
  hasOffer,
}: QuickReplyContext): QuickReply[] {
  const isDriver = role === 'driver';
  if (status !== 'published' && !isBookedDriver) {
    return [];
  }
  switch (status) {
    case 'published':
      if (hasOffer) {
        return [isDriver ? 'loadingHelp' : 'willItFit', 'thanks'];
      }
      return isDriver
        ? ['stillAvailable', 'flexibleDates', 'loadingHelp']
        : ['whichDay', 'willItFit'];
    case 'booked':
      return isDriver ? ['onMyWay', 'runningLate', 'arrived'] : ['ready', 'arrivalTime', 'thanks'];
    case 'picked_up':
      return isDriver ? ['onMyWay', 'runningLate', 'arrived'] : ['arrivalTime', 'thanks'];
    case 'delivered':
    case 'completed':
    case 'paid_out':
      return ['thanks'];
    case 'draft':
    case 'cancelled':
    case 'disputed':
      return [];
  }
}
