import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { DistanceStepper } from '@/components/route/DistanceStepper';
import { RouteFields } from '@/components/route/RouteFields';
import { TownField } from '@/components/route/TownField';
import { useRouteForm } from '@/components/route/useRouteForm';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { useSearch } from '@/contexts/SearchContext';
import type { SearchArea } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import type { NearMeSearch } from '../useNearMeSearch';
import { LocationFailureNotice } from './LocationFailureNotice';
import { getRadiusKm } from './search-radius';
import { type SearchMode, SearchModeTabs } from './SearchModeTabs';

const RADIUS_STEPS_KM = [5, 10, 25, 50, 100, 200];

interface SearchSheetProps {
  initialMode: SearchMode;
  nearMe: NearMeSearch;
  onClose: () => void;
}

export function SearchSheet({ initialMode, nearMe, onClose }: SearchSheetProps): ReactNode {
  const t = useTranslation();
  const { search, updateSearch } = useSearch();
  const { area } = search;
  const [mode, setMode] = useState(initialMode);
  const routeForm = useRouteForm(area.kind === 'route' ? area.route : undefined);
  const [town, setTown] = useState(area.kind === 'town' ? area.center : null);
  const [radiusKm, setRadiusKm] = useState(getRadiusKm(area));
  const usesDevicePosition = mode === 'nearby' && !town;

  function applyArea(nextArea: SearchArea): void {
    updateSearch({ area: nextArea });
    onClose();
  }

  async function applyDevicePosition(): Promise<void> {
    if (await nearMe.searchNearMe(radiusKm)) {
      onClose();
    }
  }

  async function submitSearch(): Promise<void> {
    if (mode === 'route') {
      await routeForm.handleSubmit((route) => applyArea({ kind: 'route', route }))();
    } else if (town) {
      applyArea({ kind: 'town', center: town, radiusKm });
    } else {
      await applyDevicePosition();
    }
  }

  const footer = (
    <>
      <Button
        icon={usesDevicePosition ? 'navigation' : 'search'}
        label={t(usesDevicePosition ? 'search.form.submitNearMe' : 'search.form.submit')}
        variant={usesDevicePosition && nearMe.failure ? 'outline' : 'solid'}
        isBusy={nearMe.isLocating}
        onPress={submitSearch}
      />
      {area.kind !== 'country' && (
        <Button
          isCompact
          variant="text"
          label={t('search.showAllFrance')}
          onPress={() => applyArea({ kind: 'country' })}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('search.form.title')} footer={footer} onClose={onClose}>
      <SearchModeTabs selectedMode={mode} onSelect={setMode} />
      {mode === 'route' ? (
        <RouteFields form={routeForm} />
      ) : (
        <Column gap="lg">
          {nearMe.failure && <LocationFailureNotice failure={nearMe.failure} />}
          <TownField
            label={t('search.form.town')}
            hint={town || nearMe.failure ? undefined : t('search.form.townHint')}
            value={town}
            onChange={setTown}
          />
          {town && !nearMe.failure && (
            <Button
              isCompact
              variant="subtle"
              icon="navigation"
              label={t('search.form.useLocation')}
              onPress={applyDevicePosition}
            />
          )}
          <DistanceStepper
            label={t('search.form.radius')}
            hint={t('search.form.radiusHint')}
            stepsKm={RADIUS_STEPS_KM}
            valueKm={radiusKm}
            onChange={setRadiusKm}
          />
        </Column>
      )}
    </Sheet>
  );
}
