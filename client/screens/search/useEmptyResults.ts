import type { ButtonProps } from '@/components/Button';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';
import { useAlertsMute } from '../alerts/useAlertsMute';
import { clearFilters, hasFilters } from './search-filters';
import { useSearchAlert } from './useSearchAlert';

interface EmptyResults {
  illustration: 'search' | 'alerts' | 'parcels';
  title: string;
  message: string;
  action: ButtonProps;
}

/** What the list and the map say when the search finds nothing, and the action that they offer. */
export function useEmptyResults(): EmptyResults {
  const t = useTranslation();
  const { search, updateSearch } = useSearch();
  const { isSaved, isSaving, saveAlert, openAlerts } = useSearchAlert();
  const { isMuted, unmuteAlerts } = useAlertsMute();

  if (hasFilters(search)) {
    return {
      illustration: 'search',
      title: t('search.filteredOut.title'),
      message: t('search.filteredOut.message'),
      action: {
        variant: 'outline',
        label: t('search.filteredOut.clear'),
        onPress: () => updateSearch(clearFilters(search)),
      },
    };
  }
  if (isSaved && isMuted) {
    return {
      illustration: 'alerts',
      title: t('search.empty.mutedTitle'),
      message: t('alerts.muted.message'),
      action: { icon: 'bell', label: t('alerts.muted.action'), onPress: unmuteAlerts },
    };
  }
  if (isSaved) {
    return {
      illustration: 'alerts',
      title: t('search.empty.savedTitle'),
      message: t('search.empty.routeMessage'),
      action: { variant: 'outline', label: t('search.openAlerts'), onPress: openAlerts },
    };
  }
  const isRoute = search.area.kind === 'route';
  return {
    illustration: 'parcels',
    title: t('search.empty.title'),
    message: t(isRoute ? 'search.empty.routeMessage' : 'search.empty.areaMessage'),
    action: {
      icon: 'bell',
      label: t(isRoute ? 'search.empty.saveTrip' : 'alerts.create'),
      isBusy: isSaving,
      onPress: saveAlert,
    },
  };
}
