import { useNavigation } from '@react-navigation/native';

import type { CalendarDate } from '@api/types.gen';
import type { Route } from '@/domain/search';

export function useOpenFillTrip(): (route: Route, date: CalendarDate | null) => void {
  const navigation = useNavigation();
  return ({ origin, stops, destination }, date) =>
    navigation.navigate('FillTrip', { origin, stops, destination, date });
}
