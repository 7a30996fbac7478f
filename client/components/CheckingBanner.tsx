import { type ReactNode, useState } from 'react';

import { useIsCheckingWrite } from '@shared/unanswered-writes';
import { useTranslation } from '@/hooks/useTranslation';
import { ToastView } from './ToastView';

/** Stays over every screen for as long as the outcome of a write is unknown. */
export function CheckingBanner(): ReactNode {
  return useIsCheckingWrite() ? <DismissibleBanner /> : null;
}

/** A press hides it, since it covers the back button. */
function DismissibleBanner(): ReactNode {
  const t = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <ToastView
      icon="refresh-cw"
      title={t('common.checking.title')}
      message={t('common.checking.message')}
      onPress={() => setIsDismissed(true)}
    />
  );
}
