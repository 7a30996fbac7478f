import type { ReactNode } from 'react';

import type { PublicProfile } from '@api/types.gen';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { ProfileCard } from '@/components/user/ProfileCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';
import { RatingDistributionCard } from './RatingDistributionCard';

export function ProfileOverview({ profile }: { profile: PublicProfile }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const unblockMutation = useUnblockUser(profile);
  const { vehicleType, shipmentCount, ratingAvg } = profile;

  return (
    <>
      {profile.isBlocked && (
        <Notice
          tone="warning"
          icon="slash"
          message={t('account.blocks.blocked', { name: profile.displayName ?? '' })}
          action={{ label: t('account.blocks.unblock'), onPress: unblockMutation.mutate }}
        />
      )}
      <ProfileCard user={profile}>
        <Row wrap gap="xs" justify="center">
          <Badge
            icon="calendar"
            label={t('reviews.profile.memberSince', {
              month: formatDate(profile.createdAt, 'month'),
            })}
          />
          {vehicleType && <Badge icon="truck" label={t(`common.vehicles.${vehicleType}`)} />}
          {shipmentCount > 0 && (
            <Badge
              icon="package"
              label={t('reviews.profile.shipmentCount', { count: shipmentCount })}
            />
          )}
        </Row>
      </ProfileCard>
      {ratingAvg !== null && <RatingDistributionCard userId={profile.id} ratingAvg={ratingAvg} />}
    </>
  );
}
