import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRatingDistributionOptions } from '@api/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { StarRating } from './StarRating';

export function RatingDistributionCard({
  userId,
  ratingAvg,
}: {
  userId: string;
  ratingAvg: number;
}): ReactNode {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const { subtle } = useTheme();
  const buckets = useQuery(getRatingDistributionOptions({ path: { userId } })).data?.buckets ?? [];
  const totalCount = buckets.reduce((total, bucket) => total + bucket.reviewCount, 0);

  return (
    <Card>
      <Row gap="xl">
        <Column align="center">
          <AppText variant="amount" aria-hidden>
            {formatNumber(ratingAvg, 1)}
          </AppText>
          <StarRating stars={ratingAvg} />
        </Column>
        <Column grow>
          {buckets.map(({ stars, reviewCount }) => (
            <Row
              key={stars}
              gap="sm"
              accessible
              aria-label={`${t('reviews.starCount', { count: stars })}: ${t('common.user.reviewCount', { count: reviewCount })}`}
            >
              <AppText variant="caption" color="muted" isTabular>
                {stars}
              </AppText>
              <Row grow style={[styles.track, { backgroundColor: subtle }]}>
                <View style={[styles.bar, { flexGrow: reviewCount }]} />
                <View style={{ flexGrow: totalCount - reviewCount }} />
              </Row>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.star },
});
