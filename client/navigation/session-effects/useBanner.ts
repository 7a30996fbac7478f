import type { Banner, NotificationGroup } from '@api/types.gen';
import type { IconName } from '@/constants/icons';
import { useToast } from '@/contexts/ToastContext';
import { useDeepLinks } from './useDeepLinks';

const ICONS_BY_GROUP: Record<NotificationGroup, IconName> = {
  alerts: 'bell',
  offers: 'tag',
  deliveries: 'truck',
  messages: 'message-circle',
  payouts: 'credit-card',
  support: 'life-buoy',
};

/** Returns a function that shows a notification in the app, unless its subject is on screen. */
export function useBanner(): (banner: Omit<Banner, 'id'>) => void {
  const showToast = useToast();
  const { isUrlShowing, openUrl } = useDeepLinks();
  return ({ group, title, body, url }) => {
    if (!isUrlShowing(url)) {
      showToast({
        icon: ICONS_BY_GROUP[group],
        subject: url,
        title,
        message: body,
        onPress: () => openUrl(url),
      });
    }
  };
}
