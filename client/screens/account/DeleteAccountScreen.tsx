import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getDeletionPreviewOptions } from '@api/@tanstack/react-query.gen';
import type { DeletionPreview } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useTranslation } from '@/hooks/useTranslation';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionHold } from './DeletionHold';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen(): ReactNode {
  const t = useTranslation();
  const query = useQuery({ ...getDeletionPreviewOptions(), ...UNCACHED_QUERY });
  return (
    <Screen header={<ScreenHeader title={t('account.menu.deleteAccount')} />}>
      <QueryView query={query}>{renderPreview}</QueryView>
    </Screen>
  );
}

function renderPreview(preview: DeletionPreview): ReactNode {
  if (preview.blockingParcels.length > 0) {
    return <DeletionBlockers blockingParcels={preview.blockingParcels} />;
  }
  return preview.holdEndsAt ? (
    <DeletionHold endsAt={preview.holdEndsAt} />
  ) : (
    <DeletionSummary preview={preview} />
  );
}
