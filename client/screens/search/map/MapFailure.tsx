import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import { SendParcelButton } from './SendParcelButton';

export function MapFailure({
  topInset,
  onRetry,
}: {
  topInset: number;
  onRetry: () => void;
}): ReactNode {
  const t = useTranslation();
  const openResultList = useOpenParcelsView('find');
  return (
    <Column grow style={{ paddingTop: topInset }}>
      <ScreenBody>
        <EmptyState
          illustration="error"
          title={t('search.map.failedTitle')}
          message={t('search.map.failedMessage')}
        >
          <Column gap="xs">
            <Button icon="list" label={t('search.map.showList')} onPress={openResultList} />
            <Button variant="text" label={t('common.retry')} onPress={onRetry} />
          </Column>
        </EmptyState>
        <SendParcelButton />
      </ScreenBody>
    </Column>
  );
}
