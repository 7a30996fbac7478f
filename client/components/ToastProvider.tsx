import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';

import { BannerDismissalContext, type Toast, ToastContext } from '@/contexts/ToastContext';
import { ToastView } from './ToastView';

const DISPLAY_DURATION_MS = { success: 2500, other: 5000 };
/** Past this, banners would cover the header for too long. The lists still show what they announce. */
const MAX_QUEUE_LENGTH = 5;

/** The result of an action shows at once and replaces the previous result. Banners wait in order. */
function enqueueToast(toasts: Toast[], toast: Toast): Toast[] {
  if (toast.tone) {
    return [toast, ...toasts.filter(({ tone }) => !tone)];
  }
  const replacedToast = toasts.find(({ subject }) => subject && subject === toast.subject);
  return replacedToast
    ? toasts.map((other) => (other === replacedToast ? toast : other))
    : [...toasts, toast].slice(0, MAX_QUEUE_LENGTH);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [[toast], setToasts] = useState<Toast[]>([]);
  const showToast = useCallback(
    (next: Toast) => setToasts((toasts) => enqueueToast(toasts, next)),
    [],
  );
  const dismissBanners = useCallback(
    () => setToasts((toasts) => toasts.filter(({ tone }) => tone)),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToasts((toasts) => toasts.slice(1)),
      DISPLAY_DURATION_MS[toast.tone === 'success' ? 'success' : 'other'],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress(): void {
    setToasts((toasts) => toasts.slice(1));
    toast?.onPress?.();
  }

  return (
    <ToastContext value={showToast}>
      <BannerDismissalContext value={dismissBanners}>{children}</BannerDismissalContext>
      {toast && <ToastView {...toast} onPress={handlePress} />}
    </ToastContext>
  );
}
