import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PublicUser } from '@api/types.gen';
import type { Role } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { Avatar } from './Avatar';
import { Star } from './Star';
import { VerifiedMark } from './VerifiedMark';

interface UserSummaryProps {
  user: PublicUser;
  tone: Role;
  /** Follows the rating. Defaults to the number of reviews. */
  detail?: string;
  hasChevron?: boolean;
}

/** A user's avatar, name and rating. It opens their public profile. */
export function UserSummary({ user, tone, detail, hasChevron }: UserSummaryProps): ReactNode {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const rating = user.ratingAvg === null ? undefined : formatNumber(user.ratingAvg, 1);
  const reviewCount = rating
    ? t('common.user.reviewCount', { count: user.ratingCount })
    : t('common.user.unrated');
  const detailText = detail ?? reviewCount;
  return (
    <Touchable
      onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
      style={styles.row}
    >
      <Avatar user={user} tone={tone} />
      <Column grow>
        <Row wrap style={styles.name}>
          <AppText variant="subheading" numberOfLines={2}>
            {getUserName(user, t)}
          </AppText>
          {user.isIdentityVerified && <VerifiedMark />}
          {user.hasProBadge && <Badge tone="driver" label={t('common.user.professional')} />}
        </Row>
        <Row gap="xs">
          {rating && <Star />}
          <AppText
            variant="small"
            color="muted"
            aria-label={rating && `${t('common.user.rating', { rating })}, ${detailText}`}
          >
            {rating ? `${rating} · ${detailText}` : detailText}
          </AppText>
        </Row>
      </Column>
      {hasChevron && <Icon name="chevron-right" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { columnGap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
