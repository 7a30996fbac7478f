import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getDisputeTermsOptions } from '@api/@tanstack/react-query.gen';
import type { DisputeTerms } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DisputeCard } from '@/components/support/DisputeCard';
import type { ScreenProps } from '@/constants/routes';
import { useTranslation } from '@/hooks/useTranslation';
import { ReportProblemForm } from './ReportProblemForm';

export function ReportProblemScreen({
  navigation,
  route,
}: ScreenProps<'ReportProblem'>): ReactNode {
  const t = useTranslation();
  const { parcelId } = route.params;
  const query = useQuery({ ...getDisputeTermsOptions({ path: { parcelId } }), ...UNCACHED_QUERY });

  function renderBody(terms: DisputeTerms): ReactNode {
    if (terms.reasons.length > 0) {
      return <ReportProblemForm terms={terms} />;
    }
    return (
      <ScreenBody>
        {terms.parcel.status === 'disputed' ? (
          <DisputeCard parcelId={parcelId} />
        ) : (
          <EmptyState
            illustration="support"
            title={t('support.problem.unavailableTitle')}
            message={t('support.problem.unavailable')}
          >
            <Button
              icon="edit-3"
              label={t('support.contact')}
              onPress={() => navigation.replace('NewTicket', { parcelId })}
            />
          </EmptyState>
        )}
      </ScreenBody>
    );
  }

  return (
    <Screen isForm header={<ScreenHeader title={t('support.problem.title')} />}>
      <QueryView query={query}>{renderBody}</QueryView>
    </Screen>
  );
}
