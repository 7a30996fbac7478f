import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getDisputeOptions } from '@api/@tanstack/react-query.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { AddClaimButton } from './AddClaimButton';
import { DisputeDecision } from './DisputeDecision';
import { ReportedProblem } from './ReportedProblem';

/** The state of a parcel's dispute and, once it is settled, the reasoned decision. */
export function DisputeCard({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const {
    data: dispute,
    isFetching,
    refetch,
  } = useQuery(getDisputeOptions({ path: { parcelId } }));

  if (!dispute) {
    return isFetching ? (
      <Card>
        <Spinner />
      </Card>
    ) : (
      <Notice
        tone="warning"
        icon="alert-triangle"
        message={t('support.dispute.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  const { settlement, viewerRole, ticketId } = dispute;
  return (
    <Card gap="lg">
      {settlement ? (
        <>
          <DisputeDecision dispute={dispute} settlement={settlement}>
            <Notice tone="neutral" icon="message-square" message={settlement.reason} />
          </DisputeDecision>
          <Divider />
        </>
      ) : (
        <Notice
          tone="warning"
          icon="clock"
          title={t('support.dispute.openTitle')}
          message={t(`support.dispute.openHints.${viewerRole}`)}
        />
      )}
      <ReportedProblem dispute={dispute} />
      {dispute.claimableCents > 0 && <AddClaimButton dispute={dispute} />}
      <Button
        variant="subtle"
        icon="life-buoy"
        label={t('support.dispute.openThread')}
        onPress={() => navigation.navigate('Ticket', { ticketId })}
      />
    </Card>
  );
}
