import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { ActionSheet } from '../ActionMenu';
import type { PhotoSources } from './usePhotoSources';

interface PhotoSourceSheetProps {
  maxCount: number;
  sources: PhotoSources;
  onClose: () => void;
}

export function PhotoSourceSheet({ maxCount, sources, onClose }: PhotoSourceSheetProps): ReactNode {
  const t = useTranslation();
  return (
    <ActionSheet
      onClose={onClose}
      actions={[
        { icon: 'camera', label: t('common.photos.take'), onPress: sources.takePhoto },
        {
          icon: 'image',
          label: t('common.photos.choose'),
          onPress: () => sources.pickPhotos(maxCount),
        },
      ]}
    />
  );
}
