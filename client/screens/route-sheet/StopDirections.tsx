import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PrivateStop, RouteSheet } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import type { IconName } from '@/constants/icons';
import { formatDoorHours } from '@/domain/door-hours';
import { describeStopAccess } from '@/domain/stop-access';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { useOpenMaps } from './useOpenMaps';

interface StopDirectionsProps {
  sheet: RouteSheet;
  stop: PrivateStop;
  isNext: boolean;
}

/** How to reach a stop and whoever opens the door: its own contact, or else the sender. */
export function StopDirections({ sheet, stop, isNext }: StopDirectionsProps): ReactNode {
  const t = useTranslation();
  const { formatDateRange } = useFormatters();
  const openMaps = useOpenMaps();
  const callPhone = useCallPhone();
  // An agreed new date outside the listed window replaces it.
  const isInWindow = sheet.pickupDate >= sheet.windowStart && sheet.pickupDate <= sheet.windowEnd;
  const hasOwnContact = Boolean(stop.contactName || stop.contactPhone);
  const name = hasOwnContact ? stop.contactName : sheet.sender.displayName;
  const phone = hasOwnContact ? stop.contactPhone : sheet.access?.senderPhone;

  return (
    <>
      <Column gap="xs">
        {isNext && isInWindow && (
          <Direction icon="calendar">
            {t('handover.sheet.window', {
              dates: formatDateRange(sheet.windowStart, sheet.windowEnd),
            })}
          </Direction>
        )}
        {stop.hours.length > 0 && (
          <Direction icon="clock">{formatDoorHours(stop.hours, t)}</Direction>
        )}
        <Direction icon="home">{describeStopAccess(stop, t)}</Direction>
        {stop.instructions ? <Direction icon="info">{stop.instructions}</Direction> : null}
        {(isNext || hasOwnContact) && (
          <Direction icon="user">
            <AppText variant="label">{name || t('handover.sheet.contact')}</AppText>
            {phone ? ` · ${formatPhone(phone)}` : null}
          </Direction>
        )}
      </Column>
      <Row wrap gap="sm">
        <Button
          grow
          variant="subtle"
          isCompact={!isNext}
          icon="navigation"
          label={t('handover.sheet.openInMaps')}
          onPress={() => openMaps(stop)}
        />
        {phone ? (
          <Button
            variant="subtle"
            isCompact={!isNext}
            icon="phone"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
            grow
          />
        ) : null}
      </Row>
    </>
  );
}

function Direction({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Column style={styles.icon}>
        <Icon name={icon} size={14} color="muted" />
      </Column>
      <AppText grow variant="small" color="muted">
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 3 } });
