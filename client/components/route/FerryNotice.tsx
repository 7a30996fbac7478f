import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { Notice } from '../Notice';

export function FerryNotice({ ferryNames }: { ferryNames: string[] }): ReactNode {
  const t = useTranslation();
  return (
    ferryNames.length > 0 && (
      <Notice
        icon="anchor"
        tone="warning"
        title={t('search.ferry.title', { names: ferryNames.join(', ') })}
        message={t('search.ferry.message')}
      />
    )
  );
}
