import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getDeletionPreviewOptions } from '@api/@tanstack/react-query.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useTranslation } from '@/hooks/useTranslation';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen(): ReactNode {
  const t = useTranslation();
  const query = useQuery({ ...getDeletionPreviewOptions(), ...UNCACHED_QUERY });
  return (
    <Screen header={<ScreenHeader title={t('account.menu.deleteAccount')} />}>
      <QueryView query={query}>
        {(preview) =>
          preview.blockingParcels.length > 0 ? (
            <DeletionBlockers blockingParcels={preview.blockingParcels} />
          ) : (
            <DeletionSummary preview={preview} />
          )
        }
      </QueryView>
    </Screen>
  );
}
