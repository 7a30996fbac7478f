import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { inviteDriver } from '@api/sdk.gen';
import type { MatchingDriver, PublicTrip, PublicUser } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { UserSummary } from '@/components/user/UserSummary';
import { RADII, SIZES } from '@/constants/layout';
import { getUserName } from '@/domain/user-name';
import { describeWeekdays } from '@/domain/weekdays';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n/translate';
import { formatDuration, formatRoute } from '@/lib/formatters';

/** A shorter detour is within the error of measuring from town centres. */
const MIN_SHOWN_DETOUR_MINUTES = 5;

interface MatchingDriverCardProps {
  parcelId: string;
  match: MatchingDriver;
  canInvite: boolean;
}

export function MatchingDriverCard({
  parcelId,
  match,
  canInvite,
}: MatchingDriverCardProps): ReactNode {
  const t = useTranslation();
  const { subtle } = useTheme();
  const { driver, trip, isInvited } = match;
  const inviteMutation = useApiMutation({
    changes: ['invitation'],
    mutationFn: () => inviteDriver({ path: { parcelId }, body: { driverId: driver.id } }),
  });
  useAnnouncement(inviteMutation.isSuccess ? t('invitations.drivers.invited') : undefined);

  return (
    <Card>
      <UserSummary user={driver} tone="driver" detail={describeExperience(match, t)} />
      {trip && <TripSummary trip={trip} driver={driver} />}
      {isInvited ? (
        <Row gap="sm" justify="center" style={[styles.invited, { backgroundColor: subtle }]}>
          <Icon name="check" size={18} />
          <AppText variant="subheading">{t('invitations.drivers.invited')}</AppText>
        </Row>
      ) : (
        <Button
          label={t('invitations.drivers.invite')}
          accessibilityLabel={t('invitations.drivers.inviteNamed', {
            name: getUserName(driver, t),
          })}
          isBusy={inviteMutation.isPending}
          disabled={!canInvite}
          onPress={inviteMutation.mutate}
        />
      )}
    </Card>
  );
}

function TripSummary({ trip, driver }: { trip: PublicTrip; driver: PublicUser }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { date, detourMinutes } = trip;
  const days = date ? formatDate(date) : describeWeekdays(trip.weekdays, t);
  return (
    <Row gap="sm">
      <Column grow>
        <AppText variant="label">{formatRoute(trip.originTown, trip.destinationTown)}</AppText>
        <AppText variant="small" color="muted">
          {driver.vehicleType ? `${days} · ${t(`common.vehicles.${driver.vehicleType}`)}` : days}
        </AppText>
      </Column>
      {detourMinutes !== null && (
        <Column>
          <Badge
            tone="sender"
            label={
              detourMinutes < MIN_SHOWN_DETOUR_MINUTES
                ? t('invitations.drivers.noDetour')
                : `+${formatDuration(detourMinutes)}`
            }
          />
        </Column>
      )}
    </Row>
  );
}

function describeExperience({ driver, hasDeliveredBefore }: MatchingDriver, t: Translate): string {
  if (hasDeliveredBefore) {
    return t('invitations.drivers.deliveredBefore');
  }
  return driver.deliveryCount > 0
    ? t('common.user.deliveryCount', { count: driver.deliveryCount })
    : t('invitations.drivers.newcomer');
}

const styles = StyleSheet.create({
  invited: { minHeight: SIZES.button, borderRadius: RADII.button },
});
