import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getCancellationPreviewOptions } from '@api/@tanstack/react-query.gen';
import { cancelParcel } from '@api/sdk.gen';
import type { CancellationForm } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { ResultView } from '@/components/ResultView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { RoleContext } from '@/contexts/role-context';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { CancellationFormView } from './CancellationFormView';
import { CancelledView } from './CancelledView';

/** Serves the sender and the driver: the preview says which one is asking. */
export function CancellationScreen({ route, navigation }: ScreenProps<'Cancellation'>): ReactNode {
  const t = useTranslation();
  const path = { parcelId: route.params.parcelId };
  const query = useQuery({ ...getCancellationPreviewOptions({ path }), ...UNCACHED_QUERY });
  const cancelMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: path.parcelId }, 'search'],
    mutationFn: (body: CancellationForm) => cancelParcel({ path, body }),
  });
  // The API also refuses the preview after the user's own cancellation, which is no failure.
  const isUnavailable =
    getErrorBody(query.error)?.code === 'action_not_allowed' &&
    (cancelMutation.isIdle || cancelMutation.isError);

  return (
    <Screen header={<ScreenHeader title={t('cancellation.title')} />}>
      {isUnavailable ? (
        <ScreenBody
          footer={<Button variant="subtle" label={t('common.close')} onPress={navigation.goBack} />}
        >
          <ResultView
            tone="warning"
            icon="alert-circle"
            title={t('cancellation.unavailable.title')}
            message={t('cancellation.unavailable.message')}
          />
        </ScreenBody>
      ) : (
        <QueryView query={query}>
          {(preview) => (
            <RoleContext value={preview.role}>
              {cancelMutation.isSuccess ? (
                <CancelledView preview={preview} onDone={navigation.goBack} />
              ) : (
                <CancellationFormView
                  preview={preview}
                  isBusy={cancelMutation.isPending}
                  onSubmit={(reason) =>
                    cancelMutation.mutate({ ...reason, expectedRefundCents: preview.refundCents })
                  }
                />
              )}
            </RoleContext>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
