import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { Headline } from '@/components/Headings';
import { IconButton } from '@/components/IconButton';
import { ChoiceCell } from '@/components/schedule/ChoiceCell';
import { ScreenBody } from '@/components/ScreenBody';
import { Column, Row } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/formatters';
import { DepartureField } from './DepartureField';
import { reverseTrip, type Trip } from './trip';

const DETOUR_OPTIONS_MINUTES = [15, 30, 60, 120];

interface TripFormViewProps {
  trip: Trip;
  vehicle: Vehicle;
  onChange: (trip: Trip) => void;
  onSubmit: () => void;
}

export function TripFormView({ trip, vehicle, onChange, onSubmit }: TripFormViewProps): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const { origin, stops, destination } = trip;
  return (
    <ScreenBody gap="xl" footer={<Button label={t('trips.form.submit')} onPress={onSubmit} />}>
      <Headline title={t('trips.form.title')} message={t('trips.form.pitch')} />
      <Card>
        <Row gap="md">
          <Column grow>
            {[origin, ...stops].map(({ label }, index) => (
              <TimelineStep key={index} marker="ring" line="solid">
                <AppText variant={index === 0 ? 'subheading' : 'body'}>{label}</AppText>
              </TimelineStep>
            ))}
            <TimelineStep marker="dot">
              <AppText variant="subheading">{destination.label}</AppText>
            </TimelineStep>
          </Column>
          <IconButton
            icon="repeat"
            variant="tinted"
            label={t('trips.form.reverse')}
            onPress={() => onChange(reverseTrip(trip))}
          />
        </Row>
      </Card>
      <Row wrap gap="md" align="flex-start">
        <Column style={styles.dateField}>
          <DateField
            label={t('trips.form.date')}
            value={trip.date}
            onChange={(date) => onChange({ ...trip, date })}
          />
        </Column>
        <Column style={styles.timeField}>
          <DepartureField
            value={trip.departureTime}
            onChange={(departureTime) => onChange({ ...trip, departureTime })}
          />
        </Column>
      </Row>
      <Field label={t('trips.form.detour')} hint={t('trips.form.detourHint')}>
        <Row wrap gap="sm" role="radiogroup" aria-label={t('trips.form.detour')}>
          {DETOUR_OPTIONS_MINUTES.map((maxDetourMinutes) => (
            <ChoiceCell
              key={maxDetourMinutes}
              label={formatDuration(maxDetourMinutes)}
              isSelected={maxDetourMinutes === trip.maxDetourMinutes}
              onPress={() => onChange({ ...trip, maxDetourMinutes })}
              style={styles.option}
            />
          ))}
        </Row>
      </Field>
      <PickerField
        icon="truck"
        label={t('trips.form.vehicle')}
        placeholder={t('search.vehicle.add')}
        valueText={[
          t(`common.vehicles.${vehicle.type}`),
          formatQuantity(vehicle.maxVolumeM3, 'm³'),
          formatQuantity(vehicle.maxLoadKg, 'kg'),
        ].join(' · ')}
        onPress={() => navigation.navigate('Vehicle')}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 3, flexBasis: 190 },
  timeField: { flexGrow: 1, flexBasis: 130 },
  option: { flexGrow: 1, minWidth: '22%' },
});
