import type { ReactNode } from 'react';

import type { Alert } from '@api/types.gen';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { describeWeekdays, WEEKDAYS } from '@/domain/weekdays';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { WeekdayDisc } from './WeekdayDisc';

export function AlertDays({ alert: { weekdays, date } }: { alert: Alert }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  if (date !== null) {
    return <Badge tone="driver" icon="calendar" label={formatDate(date)} />;
  }
  return (
    <Row accessible role="img" aria-label={describeWeekdays(weekdays, t)} style={{ gap: 2 }}>
      {WEEKDAYS.map((weekday) => (
        <WeekdayDisc
          key={weekday}
          variant="summary"
          weekday={weekday}
          isSelected={weekdays.length === 0 || weekdays.includes(weekday)}
        />
      ))}
    </Row>
  );
}
