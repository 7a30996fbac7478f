import type { ReactNode } from 'react';

import { useIsCheckingWrite } from '@shared/unanswered-writes';
import { useTranslation } from '@/hooks/useTranslation';
import { ToastView } from './ToastView';

/** Stays over every screen for as long as the outcome of a write is unknown. */
export function CheckingBanner(): ReactNode {
  const t = useTranslation();
  return useIsCheckingWrite() ? (
    <ToastView
      icon="refresh-cw"
      title={t('common.checking.title')}
      message={t('common.checking.message')}
    />
  ) : null;
}
