import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PhotoSourceSheet } from '@/components/photo/PhotoSourceSheet';
import { usePhotoSources } from '@/components/photo/usePhotoSources';
import { Row } from '@/components/Stack';
import { Avatar } from '@/components/user/Avatar';
import { useTranslation } from '@/hooks/useTranslation';
import type { ProfileFormState } from './useProfileForm';

export function AvatarField({
  form: { control },
  uploadPhotoMutation,
}: ProfileFormState): ReactNode {
  const t = useTranslation();
  const photoSources = usePhotoSources('avatar', uploadPhotoMutation.mutate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const displayName = useWatch({ control, name: 'displayName' });
  const { field } = useController({ control, name: 'photoId' });
  const photoId = field.value;

  return (
    <Row gap="lg">
      <Avatar user={{ displayName: displayName.trim(), photoId }} size={72} />
      <Row grow wrap gap="sm">
        <Button
          isCompact
          variant="subtle"
          tone="driver"
          icon="camera"
          label={t(photoId ? 'account.profile.changePhoto' : 'common.photos.add')}
          isBusy={uploadPhotoMutation.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
        {photoId !== null && (
          <IconButton
            variant="subtle"
            icon="trash-2"
            label={t('common.photos.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={1}
          sources={photoSources}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
