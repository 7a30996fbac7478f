import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { type Toast, ToastContext } from '@/contexts/ToastContext';
import { ToastView } from './ToastView';

const DISPLAY_DURATION_MS = { success: 2500, other: 5000 };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(undefined),
      DISPLAY_DURATION_MS[toast.tone === 'success' ? 'success' : 'other'],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress(): void {
    setToast(undefined);
    toast?.onPress?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} onPress={handlePress} />}
    </ToastContext>
  );
}
