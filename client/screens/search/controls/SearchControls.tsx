import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchResults } from '@api/types.gen';
import { Chip, ChipRow } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { useSearch } from '@/contexts/SearchContext';
import { canSortByDistance } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { useNearMeSearch } from '../useNearMeSearch';
import { DateChip } from './DateChip';
import { getRadiusKm } from './search-radius';
import { SearchBar } from './SearchBar';
import type { SearchMode } from './SearchModeTabs';
import { SearchSheet } from './SearchSheet';
import { SizeChip } from './SizeChip';
import { SortChip } from './SortChip';
import { WeekdaysChip } from './WeekdaysChip';

interface SearchControlsProps {
  results: SearchResults | undefined;
  isOverMap?: boolean;
}

/** The search bar and its filters, above the map and above the list. */
export function SearchControls({ results, isOverMap }: SearchControlsProps): ReactNode {
  const t = useTranslation();
  const { area } = useSearch().search;
  const nearMe = useNearMeSearch();
  const [sheetMode, setSheetMode] = useState<SearchMode>();
  const isNearbySearch = area.kind === 'nearMe' || area.kind === 'town';

  async function handleNearMePress(): Promise<void> {
    if (!(await nearMe.searchNearMe(getRadiusKm(area)))) {
      setSheetMode('nearby');
    }
  }

  return (
    <Column gap="xs" style={styles.controls}>
      <SearchBar
        results={results}
        isOverMap={isOverMap}
        onPress={() => setSheetMode(isNearbySearch ? 'nearby' : 'route')}
      />
      <ChipRow>
        <WeekdaysChip />
        <SizeChip />
        <DateChip />
        {!isOverMap && canSortByDistance(area) && <SortChip />}
        <Chip
          icon="navigation"
          label={t(nearMe.isLocating ? 'search.locating' : 'search.nearMe')}
          isSelected={area.kind === 'nearMe'}
          onPress={handleNearMePress}
        />
      </ChipRow>
      {sheetMode && (
        <SearchSheet
          initialMode={sheetMode}
          nearMe={nearMe}
          onClose={() => setSheetMode(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { pointerEvents: 'box-none' } });
