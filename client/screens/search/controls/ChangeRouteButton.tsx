import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';
import { useNearMeSearch } from '../useNearMeSearch';
import { SearchSheet } from './SearchSheet';

export function ChangeRouteButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const t = useTranslation();
  const nearMe = useNearMeSearch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        isCompact={isCompact}
        icon="edit-2"
        label={t('search.refusedRoute.change')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SearchSheet initialMode="route" nearMe={nearMe} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
