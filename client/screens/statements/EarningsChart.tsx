import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { YearlyEarnings } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

/** One bar a month, with the best month highlighted. */
export function EarningsChart({
  year,
  months,
}: Pick<YearlyEarnings, 'year' | 'months'>): ReactNode {
  const { accent, border, chartBar } = useTheme();
  const { formatEuros, formatMonthName } = useFormatters();
  const maxCents = Math.max(1, ...months.map((month) => month.earnedCents));

  return (
    <Row gap="sm" align="flex-end">
      {MONTH_NUMBERS.map((monthNumber) => {
        const period = `${year}-${monthNumber}`;
        const monthName = formatMonthName(period);
        const cents = months.find((month) => month.period === period)?.earnedCents ?? 0;
        const barColor = cents === maxCents ? accent.text : chartBar;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * cents) / maxCents),
          backgroundColor: cents > 0 ? barColor : border,
        };
        return (
          <Column
            key={period}
            grow
            gap="xs"
            accessible
            role="img"
            aria-label={`${monthName}: ${formatEuros(cents)}`}
          >
            <View style={[styles.bar, barStyle]} />
            <AppText
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {monthName.charAt(0)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 6 } });
