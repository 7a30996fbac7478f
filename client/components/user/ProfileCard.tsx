import type { PropsWithChildren, ReactNode } from 'react';

import type { PublicUser } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { StatRow } from '@/components/StatRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { Avatar } from './Avatar';

/** The top of a profile. `children` go between the name and the figures. */
export function ProfileCard({
  user,
  children,
}: PropsWithChildren<{ user: PublicUser }>): ReactNode {
  const t = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const ratingStat =
    user.ratingAvg === null
      ? { value: '–', label: t('common.user.unrated') }
      : {
          value: formatNumber(user.ratingAvg, 1),
          label: t('common.user.reviewCount', { count: user.ratingCount }),
        };

  return (
    <Card>
      <Column gap="sm" align="center">
        <Avatar user={user} size={68} />
        <Row gap="sm">
          <AppText role="heading" variant="heading" align="center">
            {user.displayName}
          </AppText>
          {user.hasProBadge && <Badge tone="driver" label={t('common.user.professional')} />}
        </Row>
        {user.isIdentityVerified && (
          <Badge tone="success" icon="check-circle" label={t('wallet.verification.badge')} />
        )}
      </Column>
      {children}
      <StatRow
        stats={[
          ratingStat,
          {
            value: formatNumber(user.deliveryCount),
            label: t('account.stats.deliveries', { count: user.deliveryCount }),
          },
          {
            value: formatQuantity(user.co2SavedKg, 'kg'),
            label: t('account.stats.co2Saved'),
            color: 'success',
          },
        ]}
      />
    </Card>
  );
}
