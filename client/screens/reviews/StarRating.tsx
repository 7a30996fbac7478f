import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/form/Field';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { Star } from '@/components/user/Star';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

const STAR_COUNTS = [1, 2, 3, 4, 5] as const;
const RATING_NAMES = ['veryPoor', 'poor', 'fair', 'good', 'excellent'] as const;

export function StarRating({ stars, size }: { stars: number; size?: number }): ReactNode {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.user.rating', { rating: formatNumber(stars) })}
      style={styles.stars}
    >
      {STAR_COUNTS.map((count) => (
        <Star key={count} size={size} isFilled={count <= Math.round(stars)} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  /** 0 until the user has chosen. */
  stars: number;
  error?: string;
  onChange: (stars: number) => void;
}

export function StarInput({ stars, error, onChange }: StarInputProps): ReactNode {
  const t = useTranslation();
  const ratingName = RATING_NAMES[stars - 1];
  return (
    <Column gap="xs" align="center">
      <Row role="radiogroup">
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === stars}
            aria-label={t('reviews.starCount', { count })}
            onPress={() => {
              void selectionAsync();
              onChange(count);
            }}
            style={styles.starButton}
          >
            <Star size={44} isFilled={count <= stars} />
          </Touchable>
        ))}
      </Row>
      {ratingName ? (
        <AppText variant="label">{t(`reviews.ratings.${ratingName}`)}</AppText>
      ) : (
        <FieldMessage error={error} hint={t('reviews.form.starsHint')} align="center" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ stars: { gap: 2 }, starButton: { padding: SPACING.xs } });
