import type { ReactNode } from 'react';

import type { ParcelMoney } from '@api/types.gen';
import { formatCents, formatDateTime } from '@/lib/format';
import { Amount } from '../ui/Amount';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';

const PAYMENT_STATUS_LABELS: Record<NonNullable<ParcelMoney['paymentStatus']>, string> = {
  pending: 'Being checked',
  authorized: 'Authorized',
  captured: 'Charged',
  refunded: 'Refunded',
  failed: 'Failed',
};

const MOVEMENT_LABELS: Record<ParcelMoney['movements'][number]['kind'], string> = {
  payment: 'Paid by the sender',
  fees: 'Fees to Hayon',
  service_fee: 'Service fee to Hayon',
  cover_fee: 'Cover fee to Hayon',
  earning: 'Earned by the driver',
  cancellation_share: 'Driver’s cancellation share',
  cover_claim: 'Cover paid to the sender',
  refund_requested: 'Refund requested',
  refund_paid: 'Refund paid',
  payout_requested: 'Payout requested',
  payout_paid: 'Payout paid',
  payout_returned: 'Payout refused',
  payout_reversed: 'Payout returned by the bank',
  chargeback: 'Charged back by the sender’s bank',
  chargeback_won: 'Chargeback won by Hayon',
  refund_offset: 'Refund replaced by the chargeback',
  refund_restored: 'Refund owed again',
  credit_reversed: 'Taken back from the driver',
  credit_restored: 'Given back to the driver',
  forfeit: 'Given up on deletion',
};

export function MoneyCard({ money }: { money: ParcelMoney }): ReactNode {
  const { quote, paymentStatus, escrowCents, movements } = money;
  return (
    <Card title="Money">
      <DetailList>
        <Detail label="Driver’s price">
          <Amount cents={quote.priceCents} />
        </Detail>
        <Detail label="Service fee">
          <Amount cents={quote.serviceFeeCents} />
        </Detail>
        <Detail label={`Cover up to ${formatCents(quote.coverLevelCents)}`}>
          <Amount cents={quote.coverFeeCents} />
        </Detail>
        <Detail label="Total">
          <Amount cents={quote.totalCents} />
        </Detail>
      </DetailList>
      <hr />
      <DetailList>
        <Detail label="Sender’s card">
          {paymentStatus ? PAYMENT_STATUS_LABELS[paymentStatus] : 'Not charged'}
        </Detail>
        <Detail label="Held in escrow">
          <Amount cents={escrowCents} />
        </Detail>
      </DetailList>
      {movements.length > 0 && <Movements movements={movements} />}
    </Card>
  );
}

function Movements({ movements }: Pick<ParcelMoney, 'movements'>): ReactNode {
  return (
    <>
      <hr />
      <DetailList>
        {movements.map(({ kind, amountCents, createdAt }, index) => (
          <Detail key={index} label={MOVEMENT_LABELS[kind]} note={formatDateTime(createdAt)}>
            <Amount cents={amountCents} />
          </Detail>
        ))}
      </DetailList>
    </>
  );
}
