import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';

export function FindParcelButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const t = useTranslation();
  const openResultList = useOpenParcelsView('find');
  return (
    <Button
      variant={variant}
      icon="search"
      label={t('search.findParcel')}
      onPress={openResultList}
    />
  );
}
