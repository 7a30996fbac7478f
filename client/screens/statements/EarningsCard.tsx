import { type ReactNode, useState } from 'react';

import type { YearlyEarnings } from '@api/types.gen';
import { ActionSheet } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Stack';
import { StatRow } from '@/components/StatRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { EarningsChart } from './EarningsChart';

interface EarningsCardProps {
  earnings: YearlyEarnings;
  onSelectYear: (year: number) => void;
}

export function EarningsCard({ earnings, onSelectYear }: EarningsCardProps): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatNumber, formatQuantity } = useFormatters();
  const [isYearSheetOpen, setIsYearSheetOpen] = useState(false);
  const { year, years, deliveryCount } = earnings;

  return (
    <Card>
      <Row gap="md">
        <Column grow>
          <AppText variant="small" color="muted">
            {t('statements.earnedIn', { year })}
          </AppText>
          <AppText variant="hero">{formatEuros(earnings.earnedCents)}</AppText>
        </Column>
        {years.length > 1 && (
          <Chip
            opensMenu
            label={String(year)}
            accessibilityLabel={t('statements.changeYear', { year })}
            onPress={() => setIsYearSheetOpen(true)}
          />
        )}
      </Row>
      <EarningsChart year={year} months={earnings.months} />
      <Divider />
      <StatRow
        stats={[
          {
            value: formatNumber(deliveryCount),
            label: t('account.stats.deliveries', { count: deliveryCount }),
          },
          { value: formatEuros(earnings.averagePriceCents), label: t('statements.average') },
          { value: formatQuantity(earnings.co2SavedKg, 'kg'), label: t('account.stats.co2Saved') },
        ]}
      />
      {isYearSheetOpen && (
        <ActionSheet
          onClose={() => setIsYearSheetOpen(false)}
          actions={years.map((option) => ({
            icon: option === year ? 'check' : 'calendar',
            label: String(option),
            onPress: () => onSelectYear(option),
          }))}
        />
      )}
    </Card>
  );
}
