import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { registerDeviceToken } from '@api/sdk.gen';
import { refreshResources } from '@/api/refresh-queries';
import { useBannerDismissal } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useDeviceServices } from '@/platform/device-services';
import { useBanner } from './useBanner';
import { useDeepLinks } from './useDeepLinks';

export function useNotifications(): void {
  useNotificationBanners();
  useDeviceRegistration();
  usePushTaps();
}

function useNotificationBanners(): void {
  const queryClient = useQueryClient();
  const showBanner = useBanner();
  const dismissBanners = useBannerDismissal();
  useSocketEvent('notification.new', (banner) => {
    showBanner(banner);
    if (banner.group === 'alerts') {
      void refreshResources(queryClient, ['search']);
    }
  });
  // This unmounts at sign-out.
  useEffect(() => dismissBanners, [dismissBanners]);
}

function useDeviceRegistration(): void {
  const { push } = useDeviceServices();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (permission === 'granted' && isOnline) {
      push
        .getDeviceToken()
        .then((body) => registerDeviceToken({ body }))
        // The app works without pushes, and this runs again at the next launch or reconnection.
        .catch(() => undefined);
    }
  }, [isOnline, permission, push]);
}

/** A tap that starts the app waits in `PushService` until the session and the navigator are ready. */
function usePushTaps(): void {
  const { push } = useDeviceServices();
  const { openUrl } = useDeepLinks();
  const openTappedUrl = useEffectEvent(() => {
    const url = push.takeTappedUrl();
    if (url) {
      openUrl(url);
    }
  });
  useEffect(() => {
    openTappedUrl();
    return push.addTapListener(() => openTappedUrl());
  }, [push]);
}
