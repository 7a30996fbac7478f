import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeSlotSchema } from '@api/schemas.gen';
import type { DoorHours, TimeSlot } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { COMPACT_FONT_SCALE_LIMIT, RADII, SIZES } from '@/constants/layout';
import { getWeekdaySlots, TIME_SLOTS } from '@/domain/door-hours';
import { getWeekdayName, type Weekday, WEEKDAYS } from '@/domain/weekdays';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const PRESETS: { name: 'anyTime' | 'evenings' | 'weekends'; hours: DoorHours }[] = [
  { name: 'anyTime', hours: [] },
  { name: 'evenings', hours: WEEKDAYS.map((weekday) => ({ weekday, slots: ['evening'] })) },
  { name: 'weekends', hours: [6, 7].map((weekday) => ({ weekday, slots: [...TIME_SLOTS] })) },
];

interface HoursProps {
  hours: DoorHours;
  onChange: (hours: DoorHours) => void;
}

interface DoorHoursSheetProps extends HoursProps {
  subtitle: string;
  onClose: () => void;
}

export function DoorHoursSheet({
  subtitle,
  hours,
  onChange,
  onClose,
}: DoorHoursSheetProps): ReactNode {
  const t = useTranslation();
  return (
    <Sheet
      title={t('doorHours.title')}
      subtitle={subtitle}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipRow>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            label={t(`doorHours.presets.${preset.name}`)}
            isSelected={WEEKDAYS.every(
              (weekday) =>
                getWeekdaySlots(hours, weekday).join() ===
                getWeekdaySlots(preset.hours, weekday).join(),
            )}
            onPress={() => onChange(preset.hours)}
          />
        ))}
      </ChipRow>
      <Column gap="xs">
        <Row aria-hidden gap="xs">
          <View style={styles.weekday} />
          {TIME_SLOTS.map((slot) => (
            <Column key={slot} grow align="center">
              <AppText variant="caption" weight="semibold" numberOfLines={1}>
                {t(`doorHours.slots.${slot}`)}
              </AppText>
              <AppText variant="caption" color="muted">
                {t('doorHours.slotLimits', TimeSlotSchema['x-limits'][slot])}
              </AppText>
            </Column>
          ))}
        </Row>
        {WEEKDAYS.map((weekday) => (
          <WeekdayRow key={weekday} weekday={weekday} hours={hours} onChange={onChange} />
        ))}
      </Column>
    </Sheet>
  );
}

function WeekdayRow({ weekday, hours, onChange }: HoursProps & { weekday: Weekday }): ReactNode {
  const t = useTranslation();
  const { accent, subtle } = useTheme();
  const weekdayName = getWeekdayName(weekday, t);
  return (
    <Row gap="xs">
      <AppText
        aria-hidden
        variant="label"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.weekday}
      >
        {weekdayName.slice(0, 3)}
      </AppText>
      {TIME_SLOTS.map((slot) => {
        const isChecked = getWeekdaySlots(hours, weekday).includes(slot);
        return (
          <Touchable
            key={slot}
            role="checkbox"
            aria-label={`${weekdayName}, ${t(`doorHours.slots.${slot}`)}`}
            aria-checked={isChecked}
            onPress={() => onChange(toggleSlot(hours, weekday, slot))}
            style={[styles.cell, { backgroundColor: isChecked ? accent.solid : subtle }]}
          >
            {isChecked && <Icon name="check" size={18} color="onSolid" />}
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Returns `hours` in order, with `toggledSlot` of `toggledWeekday` added or removed. */
function toggleSlot(hours: DoorHours, toggledWeekday: Weekday, toggledSlot: TimeSlot): DoorHours {
  return WEEKDAYS.map((weekday) => ({
    weekday,
    slots: TIME_SLOTS.filter((slot) => {
      const isListed = getWeekdaySlots(hours, weekday).includes(slot);
      return weekday === toggledWeekday && slot === toggledSlot ? !isListed : isListed;
    }),
  })).filter(({ slots }) => slots.length > 0);
}

const styles = StyleSheet.create({
  weekday: { width: SIZES.input },
  cell: {
    flex: 1,
    height: SIZES.touchTarget,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
