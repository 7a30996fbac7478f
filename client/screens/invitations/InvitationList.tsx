import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { dismissInvitation } from '@api/sdk.gen';
import type { Invitation } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/Headings';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Row } from '@/components/Stack';
import { getUserName } from '@/domain/user-name';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function InvitationList({ invitations }: { invitations: Invitation[] }): ReactNode {
  const t = useTranslation();
  return (
    <>
      <GroupHeading title={t('invitations.list.title', { total: invitations.length })} />
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.parcel.id} {...invitation} />
      ))}
    </>
  );
}

function InvitationCard({ parcel, sender }: Invitation): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatEuros, formatDateRange } = useFormatters();
  const parcelId = parcel.id;
  const dismissMutation = useApiMutation({
    changes: ['invitation'],
    mutationFn: () => dismissInvitation({ path: { parcelId } }),
  });
  return (
    <Card padding="md">
      <ParcelLine parcel={parcel}>
        <AppText variant="subheading" weight="bold" color="accent" isTabular>
          {formatEuros(parcel.suggestedPriceCents)}
        </AppText>
      </ParcelLine>
      <AppText variant="small" color="muted">
        {t('invitations.list.detail', {
          name: getUserName(sender, t),
          dates: formatDateRange(parcel.windowStart, parcel.windowEnd),
        })}
      </AppText>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          variant="subtle"
          label={t('invitations.list.dismiss')}
          isBusy={dismissMutation.isPending}
          onPress={dismissMutation.mutate}
        />
        <Button
          grow
          isCompact
          label={t('invitations.list.open')}
          onPress={() => navigation.navigate('ParcelDetail', { parcelId })}
        />
      </Row>
    </Card>
  );
}
