import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeErrorBody } from '@/api/errors';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListRow';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import type { ParcelOutcome } from './trip';

export function OfferOutcomesView({ outcomes }: { outcomes: ParcelOutcome[] }): ReactNode {
  const t = useTranslation();
  const openDeliveries = useOpenParcelsView('deliveries');
  const sentCount = outcomes.filter((outcome) => !outcome.refusal).length;
  const hasSent = sentCount > 0;
  return (
    <ScreenBody
      footer={<Button label={t('trips.outcomes.openDeliveries')} onPress={openDeliveries} />}
    >
      <ResultView
        tone={hasSent ? 'success' : 'warning'}
        illustration={hasSent ? 'deliveries' : 'error'}
        title={
          hasSent ? t('trips.outcomes.title', { count: sentCount }) : t('trips.outcomes.noneTitle')
        }
        message={t(hasSent ? 'trips.outcomes.message' : 'trips.outcomes.noneMessage')}
      >
        <ListCard>
          {outcomes.map((outcome) => (
            <OutcomeRow key={outcome.parcel.id} {...outcome} />
          ))}
        </ListCard>
        {hasSent && <PushPermissionNotice reason="offers" />}
      </ResultView>
    </ScreenBody>
  );
}

function OutcomeRow({ parcel, priceCents, refusal }: ParcelOutcome): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  // The price was validated when it was typed, so only the day or a slot can be refused.
  const reason =
    refusal &&
    (refusal.fieldErrors ? t('trips.outcomes.dateUnavailable') : describeErrorBody(refusal, t));
  return (
    <Column accessible style={styles.row}>
      <ParcelLine parcel={parcel} detail={reason ?? formatEuros(priceCents)}>
        <Badge
          tone={refusal ? 'warning' : 'success'}
          label={t(refusal ? 'trips.outcomes.notSent' : 'trips.outcomes.sent')}
        />
      </ParcelLine>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
