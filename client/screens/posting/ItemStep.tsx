import type { ReactNode } from 'react';

import { TextField } from '@/components/form/TextField';
import { LegalLink } from '@/components/LegalLink';
import { PhotoPicker } from '@/components/photo/PhotoPicker';
import type { PhotoUploads } from '@/components/photo/usePhotoUploads';
import { useTranslation } from '@/hooks/useTranslation';
import { ItemPresets } from './items/ItemPresets';
import { ItemsCard } from './items/ItemsCard';
import { useItemLines } from './items/useItemLines';
import { PARCEL_LIMITS, type WizardForm } from './parcel-form';
import { SwitchField } from './SwitchField';

export function ItemStep({ form, photos }: { form: WizardForm; photos: PhotoUploads }): ReactNode {
  const t = useTranslation();
  const { control } = form;
  const itemLines = useItemLines(form);
  const maxPhotoCount = PARCEL_LIMITS.photoIds.maxItems;
  return (
    <>
      <ItemPresets itemLines={itemLines} />
      <ItemsCard form={form} itemLines={itemLines} />
      <TextField
        control={control}
        name="title"
        label={t('posting.item.title')}
        placeholder={t('posting.item.titlePlaceholder')}
        returnKeyType="done"
      />
      <PhotoPicker
        photos={photos}
        maxCount={maxPhotoCount}
        hint={t('posting.item.photosHint', { limit: maxPhotoCount })}
      />
      <SwitchField control={control} name="fragile" label={t('common.parcel.fragile')} />
      <TextField
        control={control}
        name="description"
        label={t('posting.item.description')}
        placeholder={t('posting.item.descriptionPlaceholder')}
        isOptional
        multiline
      />
      <LegalLink page="prohibited-items" />
    </>
  );
}
