import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/form/Field';
import type { RouteForm } from '@/components/route/useRouteForm';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { SIZES } from '@/constants/layout';
import { getWeekdayName, WEEKDAYS } from '@/domain/weekdays';
import { useTranslation } from '@/hooks/useTranslation';
import { toggleWeekday } from './alert-route';
import { WeekdayDisc } from './WeekdayDisc';

/** Seven 44-point discs do not fit a 320-point screen, so each target extends beyond its disc. */
const HIT_SLOP = { left: 3, right: 3 };

export function WeekdaysField({ form: { control } }: { form: RouteForm }): ReactNode {
  const t = useTranslation();
  const { value: weekdays, onChange } = useController({ control, name: 'weekdays' }).field;
  return (
    <Field
      label={t('alerts.form.weekdays')}
      hint={t(weekdays.length > 0 ? 'alerts.form.weekdaysHint' : 'alerts.form.everyDayHint')}
    >
      <Row justify="space-between">
        {WEEKDAYS.map((weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday, t)}
            aria-checked={weekdays.includes(weekday)}
            onPress={() => onChange(toggleWeekday(weekdays, weekday))}
            hitSlop={HIT_SLOP}
            style={styles.touchTarget}
          >
            <WeekdayDisc
              variant="control"
              weekday={weekday}
              isSelected={weekdays.includes(weekday)}
            />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: SIZES.touchTarget, justifyContent: 'center' },
});
