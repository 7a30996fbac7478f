import type { ReactNode } from 'react';

import type { Offer } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { ConflictNotice } from '../ConflictNotice';

export function OfferChangeNotice({ before, after }: { before: Offer; after: Offer }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { formatSchedule } = useScheduleFormatters();
  return (
    <ConflictNotice
      title={t('offers.offerChanged')}
      changes={[
        {
          label: t('offers.fields.price'),
          before: formatEuros(before.priceCents),
          after: formatEuros(after.priceCents),
        },
        {
          label: t('offers.fields.schedule'),
          before: formatSchedule(before),
          after: formatSchedule(after),
        },
      ]}
    />
  );
}
