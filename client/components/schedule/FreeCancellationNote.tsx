import type { ReactNode } from 'react';

import type { Timestamp } from '@api/types.gen';
import { getLastFreeMinute } from '@/domain/free-cancellation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';

/** What a new pickup day does to free cancellation. `endsAt` is null when that has ended. */
export function FreeCancellationNote({ endsAt }: { endsAt: Timestamp | null }): ReactNode {
  const t = useTranslation();
  const { formatDateTime } = useFormatters();
  const { role } = useTheme();
  return (
    <AppText variant="small" color="muted">
      {endsAt
        ? t(`schedule.freeCancellation.${role}.until`, {
            deadline: formatDateTime(getLastFreeMinute(endsAt)),
          })
        : t(`schedule.freeCancellation.${role}.ended`)}
    </AppText>
  );
}
