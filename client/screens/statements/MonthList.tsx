import { type ReactNode, useState } from 'react';

import type { MonthlyEarnings } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { ListCard, ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { StatementButtons } from './StatementButtons';

export function MonthList({ months }: { months: MonthlyEarnings[] }): ReactNode {
  const t = useTranslation();
  const { formatExactEuros, formatMonthName } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState<MonthlyEarnings>();

  return (
    <>
      <ListCard>
        {months.map((month) => (
          <ListRow
            key={month.period}
            icon="file-text"
            label={formatMonthName(month.period)}
            detail={formatExactEuros(month.earnedCents)}
            onPress={() => setSelectedMonth(month)}
          />
        ))}
      </ListCard>
      {selectedMonth && (
        <Sheet
          title={`${formatMonthName(selectedMonth.period)} ${selectedMonth.period.slice(0, 4)}`}
          onClose={() => setSelectedMonth(undefined)}
        >
          <AppText color="muted">
            {t('statements.monthSummary', { amount: formatExactEuros(selectedMonth.earnedCents) })}
          </AppText>
          <StatementButtons span="month" period={selectedMonth.period} />
        </Sheet>
      )}
    </>
  );
}
