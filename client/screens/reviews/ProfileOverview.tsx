import type { ReactNode } from 'react';

import type { PublicProfile } from '@api/types.gen';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { BlockNotice } from '@/components/user/BlockNotice';
import { ProfileCard } from '@/components/user/ProfileCard';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { RatingDistributionCard } from './RatingDistributionCard';

export function ProfileOverview({ profile }: { profile: PublicProfile }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { vehicleType, shipmentCount, ratingAvg } = profile;

  return (
    <>
      {profile.isBlocked && (
        <BlockNotice
          user={profile}
          message={t('account.blocks.blocked', { name: getUserName(profile, t) })}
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
