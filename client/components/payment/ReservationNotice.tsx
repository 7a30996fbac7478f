import type { ReactNode } from 'react';

import type { Timestamp } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useTranslation } from '@/hooks/useTranslation';
import { formatCountdown } from '@/lib/formatters';

/** Counts down the time that is left to pay for an accepted offer. */
export function ReservationNotice({ deadline }: { deadline: Timestamp }): ReactNode {
  const t = useTranslation();
  const countdown = formatCountdown(useRemainingSeconds(deadline));
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('checkout.timeLeft', { countdown })}
      message={t('checkout.offerHeld')}
    />
  );
}
