import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { searchPlacesOptions } from '@api/@tanstack/react-query.gen';
import type { Place } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState } from '../EmptyState';
import { TextBox } from '../form/TextBox';
import { GroupHeading } from '../Headings';
import { Notice } from '../Notice';
import { Overlay } from '../Overlay';
import { QueryFallback } from '../QueryView';
import { Screen } from '../Screen';
import { ScreenBody } from '../ScreenBody';
import { ScreenHeader } from '../ScreenHeader';
import { PlaceRow } from './PlaceRow';
import { useRecentPlaces } from './useRecentPlaces';

const TYPING_DEBOUNCE_MS = 150;
const MAX_QUERY_LENGTH = 200;

interface PlaceSearchProps {
  title: string;
  townsOnly?: boolean;
  onSelect: (place: Place, typedText: string) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

/** Full-screen autocomplete on the gazetteer. */
export function PlaceSearch(props: PlaceSearchProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <Screen
        isForm
        header={<ScreenHeader title={props.title} isClosable onBack={props.onClose} />}
      >
        <PlaceSearchBody {...props} />
      </Screen>
    </Overlay>
  );
}

function PlaceSearchBody({ townsOnly, onSelect, onClose }: PlaceSearchProps): ReactNode {
  const t = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), TYPING_DEBOUNCE_MS);
  const { recentPlaces, addRecentPlace } = useRecentPlaces();
  const isSearching = searchText !== '';
  const query = useQuery({
    ...searchPlacesOptions({ query: { q: searchText, townsOnly } }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
    ...UNCACHED_QUERY,
  });
  const places = isSearching
    ? query.data?.items
    : recentPlaces.filter((place) => !townsOnly || !place.streetName);
  const inputLabel = t(townsOnly ? 'common.places.searchTown' : 'common.places.searchAddress');

  function selectPlace(place: Place): void {
    addRecentPlace(place);
    onSelect(place, typedText.trim());
    onClose();
  }

  return (
    <ScreenBody gap="lg">
      <TextBox
        icon="search"
        aria-label={inputLabel}
        placeholder={inputLabel}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
      />
      {!places && <QueryFallback query={query} />}
      {places?.length === 0 && (
        <EmptyState
          illustration="search"
          title={t(isSearching ? 'common.places.noResult' : 'common.places.prompt')}
          message={t(isSearching ? 'common.places.noResultHint' : 'common.places.promptHint')}
        />
      )}
      {!isSearching && places?.length !== 0 && <GroupHeading title={t('common.places.recent')} />}
      {places?.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          icon={isSearching ? 'map-pin' : 'clock'}
          onPress={() => selectPlace(place)}
        />
      ))}
      {isSearching && query.data?.hasMoreMatches && (
        <Notice tone="neutral" icon="search" message={t('common.places.moreMatches')} />
      )}
    </ScreenBody>
  );
}
