import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HandoverAction, RouteSheet } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PhotoButton } from '@/components/photo/PhotoButton';
import { Column, Row } from '@/components/Stack';
import {
  findHandoverEvent,
  type HandoverEntry,
  STOP_NAMES_BY_ACTION,
} from '@/domain/handover-progress';
import type { BadgeProps } from '@/domain/status-badge';
import { useEventTimeFormatter } from '@/hooks/useEventTimeFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatTown } from './maps-url';
import { OnTheWayControl } from './on-the-way/OnTheWayControl';
import { PickupCode } from './PickupCode';
import { StopDirections } from './StopDirections';

/** The status that position sharing requires for each stop. A queued pickup has not set it yet. */
const STATUSES_BEFORE_ACTION = { pickup: 'booked', delivery: 'picked_up' };

interface StopCardProps {
  sheet: RouteSheet;
  action: HandoverAction;
  entry?: HandoverEntry;
  isNext: boolean;
}

export function StopCard({ sheet, action, entry, isNext }: StopCardProps): ReactNode {
  const t = useTranslation();
  const { formatQuantity, formatTime } = useFormatters();
  const { formatTimedAppointment } = useScheduleFormatters();
  const formatEventTime = useEventTimeFormatter();
  const { access } = sheet;
  const stopName = STOP_NAMES_BY_ACTION[action];
  const event = findHandoverEvent(sheet, action);
  const unsentEntry = entry?.refusal ? undefined : entry;

  function getProgress(): Pick<BadgeProps, 'tone' | 'icon'> & { caption: string } {
    if (event) {
      return {
        tone: 'success',
        icon: 'check',
        caption: formatEventTime(event),
      };
    }
    if (unsentEntry) {
      const time = formatTime(unsentEntry.payload.deviceTime);
      return { tone: 'warning', icon: 'clock', caption: t('handover.queued.savedAt', { time }) };
    }
    const agreedDate = sheet[`${action}Date`];
    const distance = formatQuantity(sheet.distanceKm, 'km');
    return {
      tone: isNext ? 'driver' : 'neutral',
      caption: agreedDate
        ? formatTimedAppointment(agreedDate, sheet[`${action}Slot`])
        : t('handover.sheet.further', { distance }),
    };
  }

  const { caption, ...badge } = getProgress();
  return (
    <Card isHighlighted={isNext}>
      <Row wrap gap="sm" justify="space-between">
        <Badge {...badge} label={t(`handover.${action}.stop`)} />
        <AppText variant="small" color="muted">
          {caption}
        </AppText>
      </Row>
      <Row gap="md">
        <Column grow>
          <AppText selectable role="heading" variant={isNext ? 'heading' : 'subheading'}>
            {access ? access[stopName].addressLine : sheet[`${stopName}Town`]}
          </AppText>
          {access && (
            <AppText selectable variant={isNext ? 'body' : 'small'} color="muted">
              {formatTown(access[stopName])}
            </AppText>
          )}
        </Column>
        {event?.photoId ? <PhotoButton photoId={event.photoId} style={styles.photo} /> : null}
      </Row>
      {access && !event && !unsentEntry && (
        <>
          <StopDirections sheet={sheet} stop={access[stopName]} isNext={isNext} />
          {isNext && sheet.status === STATUSES_BEFORE_ACTION[action] && (
            <OnTheWayControl sheet={sheet} stopName={stopName} />
          )}
          {action === 'pickup' && <PickupCode code={access.pickupCode} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 48 } });
