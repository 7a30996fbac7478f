import type { ReactNode } from 'react';

import type { Review } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Avatar } from '@/components/user/Avatar';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { StarRating } from './StarRating';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { author, authorRole } = review;
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar user={author} tone={authorRole} size={40} />
        <Column grow>
          <Row gap="sm">
            <AppText grow variant="subheading" numberOfLines={1}>
              {getUserName(author, t)}
            </AppText>
            <StarRating stars={review.stars} />
          </Row>
          <AppText variant="small" color="muted">
            {`${t(`reviews.roles.${authorRole}`)} · ${formatDate(review.createdAt, 'month')}`}
          </AppText>
        </Column>
      </Row>
      {review.text !== null && <AppText>{review.text}</AppText>}
    </Card>
  );
}
