import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { useSearch } from '@/contexts/SearchContext';
import { describeWeekdays } from '@/domain/weekdays';
import { useTranslation } from '@/hooks/useTranslation';
import { clearWeekdays, getWeekdays } from '../search-filters';

/** Shows the weekdays that a search inherited from an alert, and removes them. */
export function WeekdaysChip(): ReactNode {
  const t = useTranslation();
  const { search, updateSearch } = useSearch();
  const weekdays = getWeekdays(search.area);
  if (weekdays.length === 0) {
    return null;
  }
  const label = describeWeekdays(weekdays, t);
  return (
    <Chip
      isSelected
      icon="x"
      label={label}
      accessibilityLabel={t('search.removeFilter', { filter: label })}
      onPress={() => updateSearch({ area: clearWeekdays(search.area) })}
    />
  );
}
