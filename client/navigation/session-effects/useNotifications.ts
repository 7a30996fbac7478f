import { useEffect, useEffectEvent } from 'react';

import { registerDeviceToken } from '@api/sdk.gen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useDeviceServices } from '@/platform/device-services';
import { useBanner } from './useBanner';
import { useDeepLinks } from './useDeepLinks';

export function useNotifications(): void {
  const showBanner = useBanner();
  useSocketEvent('notification.new', showBanner);
  useDeviceRegistration();
  usePushTaps();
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
