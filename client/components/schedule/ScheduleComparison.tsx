import type { ReactNode } from 'react';

import type { CalendarDate, ScheduleProposal, TimeSlot } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { Column, Row } from '../Stack';
import { getMovedAction, getMovedPart } from './proposal-changes';

/** The booked and the proposed time, side by side. */
export function ScheduleComparison({ proposal }: { proposal: ScheduleProposal }): ReactNode {
  const t = useTranslation();
  const { formatDelivery } = useScheduleFormatters();
  const { schedule, previousSchedule } = proposal;
  const action = getMovedAction(proposal);
  const movedPart = getMovedPart(proposal);
  const isReplacing = proposal.status === 'open' || proposal.status === 'accepted';
  const deliveryText =
    action === 'pickup'
      ? isReplacing && formatDelivery(schedule)
      : t('schedule.proposal.deliveryOnly');
  return (
    <>
      <Row gap="md">
        <AppointmentColumn
          kind="booked"
          date={previousSchedule[`${action}Date`]}
          slot={previousSchedule[`${action}Slot`]}
          movedPart={movedPart}
          isStruck={isReplacing}
        />
        <Icon name="arrow-right" size={18} color="muted" />
        <AppointmentColumn
          kind="proposed"
          date={schedule[`${action}Date`]}
          slot={schedule[`${action}Slot`]}
          movedPart={movedPart}
          isStruck={!isReplacing}
        />
      </Row>
      {deliveryText && <IconLabel icon="flag" label={deliveryText} />}
    </>
  );
}

interface AppointmentColumnProps {
  kind: 'booked' | 'proposed';
  date: CalendarDate | null;
  slot: TimeSlot | null;
  movedPart: 'day' | 'slot';
  isStruck: boolean;
}

function AppointmentColumn({
  kind,
  date,
  slot,
  movedPart,
  isStruck,
}: AppointmentColumnProps): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { formatSlotHours } = useScheduleFormatters();
  const color = isStruck ? 'muted' : 'text';
  return (
    <Column grow accessible>
      <AppText variant="caption" weight="semibold" color={isStruck ? 'muted' : 'accent'}>
        {t(`schedule.proposal.${kind}`)}
      </AppText>
      <AppText variant="subheading" color={color} isStruck={isStruck && movedPart === 'day'}>
        {date ? formatDate(date) : t('doorHours.anyTime')}
      </AppText>
      {slot && (
        <AppText variant="small" color={color} isStruck={isStruck && movedPart === 'slot'}>
          {t('schedule.slotHours', {
            slot: t(`doorHours.slots.${slot}`),
            hours: formatSlotHours(slot),
          })}
        </AppText>
      )}
    </Column>
  );
}
