import type { PropsWithChildren, ReactNode } from 'react';

import type { Dispute, Settlement } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n/translate';
import { AmountRow } from '../AmountRow';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Stack';

type AmountName = 'refundCents' | 'coverClaimCents' | 'driverCents';

const AMOUNTS_BY_ROLE: Record<Dispute['viewerRole'], { name: AmountName; labelKey: TextKey }[]> = {
  sender: [
    { name: 'refundCents', labelKey: 'support.dispute.refund' },
    { name: 'coverClaimCents', labelKey: 'support.dispute.coverClaim' },
    { name: 'driverCents', labelKey: 'support.dispute.driverShare' },
  ],
  driver: [
    { name: 'driverCents', labelKey: 'support.dispute.earning' },
    { name: 'refundCents', labelKey: 'support.dispute.senderRefund' },
  ],
};

interface DisputeDecisionProps extends PropsWithChildren {
  settlement: Settlement;
  dispute: Dispute;
}

/** The outcome and its amounts, as one party sees them. `children` go between the two. */
export function DisputeDecision({
  settlement,
  dispute: { viewerRole, claimCents },
  children,
}: DisputeDecisionProps): ReactNode {
  const t = useTranslation();
  const { formatDate, formatEuros } = useFormatters();
  return (
    <Column gap="md">
      <Row gap="md">
        <IconDisc icon="shield" />
        <Column grow>
          <AppText role="heading" variant="subheading">
            {t(`support.dispute.outcomes.${viewerRole}.${settlement.outcome}`)}
          </AppText>
          <AppText variant="small" color="muted">
            {t('support.dispute.decidedOn', { date: formatDate(settlement.createdAt, 'short') })}
          </AppText>
        </Column>
      </Row>
      {children}
      {settlement.coverClaimCents < claimCents && (
        <AppText variant="small">
          {t(
            settlement.coverClaimCents > 0
              ? 'support.dispute.claimReduced'
              : 'support.dispute.claimRefused',
            { amount: formatEuros(claimCents) },
          )}
        </AppText>
      )}
      <Column gap="sm">
        {AMOUNTS_BY_ROLE[viewerRole]
          .filter(({ name }) => settlement[name] > 0)
          .map(({ name, labelKey }) => (
            <AmountRow key={name} label={t(labelKey)} cents={settlement[name]} />
          ))}
      </Column>
    </Column>
  );
}
