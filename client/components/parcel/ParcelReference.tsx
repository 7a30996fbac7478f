import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';

/** `reference` is empty in a response cached by release 1.0. */
export function ParcelReference({ reference }: { reference: string }): ReactNode {
  const t = useTranslation();
  return reference ? (
    <AppText selectable variant="small" color="muted" align="center">
      {t('shipments.reference', { reference })}
    </AppText>
  ) : null;
}
