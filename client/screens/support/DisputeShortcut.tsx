import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getParcelOptions } from '@api/@tanstack/react-query.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** Links to the dispute form: unlike a ticket, a dispute stops the confirmation deadline. */
export function DisputeShortcut({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { data: parcel } = useQuery(getParcelOptions({ path: { parcelId } }));
  if (!parcel?.allowedActions.includes('report_problem')) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      message={t('support.newTicket.damageHint')}
      action={{
        label: t('support.problem.title'),
        onPress: () => navigation.navigate('ReportProblem', { parcelId }),
      }}
    />
  );
}
