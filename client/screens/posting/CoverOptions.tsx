import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Quote } from '@api/types.gen';
import { OptionCard } from '@/components/form/OptionCard';
import { SectionHeading } from '@/components/Headings';
import { LegalLink } from '@/components/LegalLink';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { PARCEL_LIMITS } from './parcel-form';

/** At the default text size. Three cells share a line when they fit. */
const MIN_CELL_WIDTH = 98;

interface CoverOptionsProps {
  /** One for each level, or none while they load. */
  quotes: Quote[];
  selectedLevelCents: number;
  onSelect: (levelCents: number) => void;
}

export function CoverOptions({
  quotes,
  selectedLevelCents,
  onSelect,
}: CoverOptionsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { fontScale } = useWindowDimensions();

  function describeSurcharge(levelCents: number): string | undefined {
    const quote = quotes.find(({ coverLevelCents }) => coverLevelCents === levelCents);
    if (!quote) {
      return undefined;
    }
    return quote.coverFeeCents > 0
      ? `+${formatEuros(quote.coverFeeCents)}`
      : t('posting.price.included');
  }

  return (
    <Column>
      <SectionHeading title={t('posting.price.cover')} hint={t('posting.price.coverHint')} />
      <Row wrap role="radiogroup" style={styles.grid}>
        {PARCEL_LIMITS.coverLevelCents.enum.map((levelCents) => (
          <View key={levelCents} style={[styles.cell, { minWidth: MIN_CELL_WIDTH * fontScale }]}>
            <OptionCard
              label={formatEuros(levelCents)}
              description={describeSurcharge(levelCents)}
              isSelected={levelCents === selectedLevelCents}
              onPress={() => onSelect(levelCents)}
            />
          </View>
        ))}
      </Row>
      <LegalLink page="cover" />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.xs, marginTop: SPACING.sm },
  cell: { width: '33.3%', padding: SPACING.xs },
});
