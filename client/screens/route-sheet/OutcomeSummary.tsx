import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { DisputeCard } from '@/components/support/DisputeCard';
import { hasDispute } from '@/domain/parcel-history';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** How the delivery ended, and what that means for the driver's money. */
export function OutcomeSummary({ sheet }: { sheet: RouteSheet }): ReactNode {
  const t = useTranslation();
  const { formatDateTime, formatEuros, formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const { status, events, completionDeadlineAt } = sheet;
  const price = formatEuros(sheet.agreedPriceCents);
  const cancellation = events.find((event) => event.status === 'cancelled');

  // A decision can change the amount, so the agreed price is not promised beside it.
  if (hasDispute(sheet)) {
    return <DisputeCard parcelId={sheet.id} />;
  }
  if (cancellation) {
    return (
      <Notice
        tone="warning"
        icon="x-circle"
        title={t('handover.outcome.cancelled')}
        message={t(`handover.outcome.cancelledBy.${cancellation.actorRole}`)}
      />
    );
  }
  if (status === 'delivered' && completionDeadlineAt) {
    return (
      <OutcomeCard
        title={t('handover.delivery.done')}
        message={t('handover.outcome.awaitingConfirmation', {
          price,
          deadline: formatDateTime(completionDeadlineAt),
        })}
      />
    );
  }
  if (status === 'completed' || status === 'paid_out') {
    return (
      <OutcomeCard
        title={t('handover.outcome.earned', { price })}
        message={t('handover.outcome.saved', { saving: formatQuantity(sheet.co2SavedKg, 'kg') })}
      >
        <Button
          variant="surface"
          label={t('handover.outcome.openWallet')}
          onPress={() => navigation.navigate('Wallet')}
        />
      </OutcomeCard>
    );
  }
  return null;
}

function OutcomeCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <GradientCard>
      <Column gap="xs">
        <AppText role="heading" variant="title" color="onSolid">
          {title}
        </AppText>
        <AppText color="onSolid">{message}</AppText>
      </Column>
      {children}
    </GradientCard>
  );
}
