import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { listAlertsOptions } from '@api/@tanstack/react-query.gen';
import { useSearch } from '@/contexts/SearchContext';
import { hasSameWaypoints } from '@/domain/search';
import { useSaveAlert } from '../alerts/useSaveAlert';

interface SearchAlert {
  /** True when an active alert already covers the searched route and date. */
  isSaved: boolean;
  isSaving: boolean;
  /** Saves a route at once. An alert needs a route, so any other search opens the form. */
  saveAlert: () => void;
  openAlerts: () => void;
}

export function useSearchAlert(): SearchAlert {
  const navigation = useNavigation();
  const { area, date, fitsVehicle } = useSearch().search;
  const route = area.kind === 'route' ? area.route : undefined;
  const alerts =
    useQuery({ ...listAlertsOptions(), enabled: route !== undefined }).data?.items ?? [];
  const saveAlertMutation = useSaveAlert();

  return {
    isSaved:
      route !== undefined &&
      alerts.some(
        (alert) =>
          alert.active &&
          hasSameWaypoints(alert, route) &&
          (alert.date === null || alert.date === date),
      ),
    isSaving: saveAlertMutation.isPending,
    saveAlert: () =>
      route
        ? saveAlertMutation.mutate({ ...route, date, fitsVehicle })
        : navigation.navigate('AlertForm'),
    openAlerts: () => navigation.navigate('Home', { screen: 'Alerts' }),
  };
}
