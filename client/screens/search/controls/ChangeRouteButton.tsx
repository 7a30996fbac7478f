import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { DEFAULT_RADIUS_KM } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { useNearMeSearch } from '../useNearMeSearch';
import type { SearchMode } from './SearchModeTabs';
import { SearchSheet } from './SearchSheet';

export function ChangeRouteButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const t = useTranslation();
  const nearMe = useNearMeSearch();
  const [sheetMode, setSheetMode] = useState<SearchMode>();
  return (
    <>
      <Button
        isCompact={isCompact}
        icon="edit-2"
        label={t('search.refusedRoute.change')}
        onPress={() => setSheetMode('route')}
      />
      {sheetMode && (
        <SearchSheet
          mode={sheetMode}
          initialRadiusKm={DEFAULT_RADIUS_KM}
          nearMe={nearMe}
          onModeChange={setSheetMode}
          onClose={() => setSheetMode(undefined)}
        />
      )}
    </>
  );
}
