import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { TripFormSchema } from '@api/schemas.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { OfferOutcomesView } from './OfferOutcomesView';
import type { EditedPrices, ParcelOutcome, Trip } from './trip';
import { TripFormView } from './TripFormView';
import { TripPlanView } from './TripPlanView';

const DEFAULT_DETOUR_MINUTES = 30;

export function FillTripScreen({ route, navigation }: ScreenProps<'FillTrip'>): ReactNode {
  const t = useTranslation();
  const { vehicle } = useAccount();
  const isFocused = useIsFocused();
  const [trip, setTrip] = useState<Trip>(() => ({
    ...route.params,
    date: route.params.date ?? addCalendarDays(getToday(), 1),
    departureTime: TripFormSchema.properties.departureTime.default,
    maxDetourMinutes: DEFAULT_DETOUR_MINUTES,
  }));
  const [prices, setPrices] = useState<EditedPrices>({});
  const [isPlanShown, setIsPlanShown] = useState(false);
  const [outcomes, setOutcomes] = useState<ParcelOutcome[]>();

  // Going back from the plan returns to the form. A screen above this one can still close both.
  usePreventRemove(isFocused && isPlanShown && !outcomes, () => setIsPlanShown(false));

  function renderStep(): ReactNode {
    if (outcomes) {
      return <OfferOutcomesView outcomes={outcomes} />;
    }
    if (!vehicle) {
      return (
        <ScreenBody>
          <EmptyState
            illustration="deliveries"
            title={t('trips.noVehicle.title')}
            message={t('trips.noVehicle.message')}
          >
            <Button
              icon="truck"
              label={t('search.vehicle.add')}
              onPress={() => navigation.navigate('Vehicle')}
            />
          </EmptyState>
        </ScreenBody>
      );
    }
    return isPlanShown ? (
      <TripPlanView
        trip={trip}
        vehicle={vehicle}
        prices={prices}
        onChangePrices={setPrices}
        onEdit={() => setIsPlanShown(false)}
        onSent={setOutcomes}
      />
    ) : (
      <TripFormView
        trip={trip}
        vehicle={vehicle}
        onChange={setTrip}
        onSubmit={() => setIsPlanShown(true)}
      />
    );
  }

  return (
    <Screen isForm={!isPlanShown} header={<ScreenHeader title={t('trips.title')} />}>
      {renderStep()}
    </Screen>
  );
}
