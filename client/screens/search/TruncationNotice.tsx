import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

export function TruncationNotice({ resultCount }: { resultCount: number }): ReactNode {
  const t = useTranslation();
  return (
    <Notice
      icon="info"
      title={t('search.truncated.title', { count: resultCount })}
      message={t('search.truncated.message')}
    />
  );
}
