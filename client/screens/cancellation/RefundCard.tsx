import type { ReactNode } from 'react';

import type { CancellationPreview } from '@api/types.gen';
import { AmountRow } from '@/components/AmountRow';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { useTranslation } from '@/hooks/useTranslation';

/** Names the parcel and, for a sender who has paid, shows how the payment is divided. */
export function RefundCard({ preview }: { preview: CancellationPreview }): ReactNode {
  const t = useTranslation();
  const { parcel, role, paidCents, driverShareCents, refundCents } = preview;
  return (
    <Card>
      <ParcelLine parcel={parcel} />
      {role === 'sender' && paidCents > 0 && (
        <>
          <Divider />
          <AmountRow label={t('cancellation.paid')} cents={paidCents} />
          {driverShareCents > 0 && (
            <AmountRow label={t('cancellation.driverShare')} cents={driverShareCents} />
          )}
          <Divider />
          <AmountRow isTotal label={t('cancellation.refund')} cents={refundCents} />
        </>
      )}
    </Card>
  );
}
