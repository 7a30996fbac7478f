import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import {
  clampWindowEnd,
  createWindowFromToday,
  type DateWindow,
  findLatestEnd,
  MAX_URGENT_DAY_COUNT,
} from './date-window';
import type { WizardForm } from './parcel-form';
import { DoorHoursField } from './stops/DoorHoursField';

const WINDOW_PRESETS = [
  { name: 'week', dayCount: 7 },
  { name: 'fortnight', dayCount: 14 },
  { name: 'month', dayCount: 30 },
] as const;

export function DatesStep({ form: { control, clearErrors } }: { form: WizardForm }): ReactNode {
  const t = useTranslation();
  const start = useController({ control, name: 'windowStart' });
  const end = useController({ control, name: 'windowEnd' });
  const urgent = useController({ control, name: 'urgent' });
  const dateWindow: DateWindow = {
    windowStart: start.field.value,
    windowEnd: end.field.value,
    urgent: urgent.field.value,
  };
  const today = getToday();
  const latestEnd = findLatestEnd(dateWindow);

  function changeWindow(changes: Partial<DateWindow>): void {
    const nextWindow = clampWindowEnd({ ...dateWindow, ...changes });
    start.field.onChange(nextWindow.windowStart);
    end.field.onChange(nextWindow.windowEnd);
    urgent.field.onChange(nextWindow.urgent);
    clearErrors(['pickup.hours', 'drop.hours']);
  }

  return (
    <>
      <ChipRow>
        {WINDOW_PRESETS.map(({ name, dayCount }) => {
          const preset = createWindowFromToday(dayCount);
          return (
            <Chip
              key={name}
              label={t(`posting.dates.windows.${name}`)}
              isSelected={
                preset.windowStart === dateWindow.windowStart &&
                preset.windowEnd === dateWindow.windowEnd
              }
              onPress={() => changeWindow(preset)}
            />
          );
        })}
      </ChipRow>
      <Row wrap gap="sm" align="flex-start" style={{ rowGap: SPACING.lg }}>
        <WrappingCell minWidth={170}>
          <DateField
            label={t('posting.dates.firstDay')}
            value={dateWindow.windowStart}
            error={start.fieldState.error?.message}
            onChange={(windowStart) => changeWindow({ windowStart })}
          />
        </WrappingCell>
        <WrappingCell minWidth={170}>
          <DateField
            label={t('posting.dates.lastDay')}
            value={dateWindow.windowEnd}
            minimumDate={
              dateWindow.windowStart && dateWindow.windowStart > today
                ? dateWindow.windowStart
                : today
            }
            maximumDate={latestEnd && latestEnd >= today ? latestEnd : undefined}
            error={end.fieldState.error?.message}
            onChange={(windowEnd) => changeWindow({ windowEnd })}
          />
        </WrappingCell>
      </Row>
      <DoorHoursField path="pickup" />
      <DoorHoursField path="drop" />
      <Card style={{ paddingVertical: SPACING.xs }}>
        <SwitchRow
          label={t('common.parcel.urgent')}
          hint={t('posting.dates.urgentHint', { limit: MAX_URGENT_DAY_COUNT })}
          value={dateWindow.urgent}
          onChange={(isUrgent) => changeWindow({ urgent: isUrgent })}
        />
      </Card>
      {!dateWindow.urgent && <Notice icon="users" message={t('posting.dates.advice')} />}
    </>
  );
}
