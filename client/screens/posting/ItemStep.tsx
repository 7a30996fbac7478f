import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { PhotoPicker } from '@/components/photo/PhotoPicker';
import type { PhotoUploads } from '@/components/photo/usePhotoUploads';
import { Column, Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { ItemPresets } from './ItemPresets';
import { PARCEL_LIMITS, type WizardForm } from './parcel-form';
import { SizeNotice } from './SizeNotice';
import { SwitchField } from './SwitchField';
import { useMeasurements } from './useMeasurements';

const DIMENSION_FIELDS = [
  { name: 'lengthCm', nextName: 'widthCm' },
  { name: 'widthCm', nextName: 'heightCm' },
  { name: 'heightCm', nextName: 'weightKg' },
] as const;

export function ItemStep({ form, photos }: { form: WizardForm; photos: PhotoUploads }): ReactNode {
  const t = useTranslation();
  const { control, setFocus } = form;
  const measurements = useMeasurements(control);
  const maxPhotoCount = PARCEL_LIMITS.photoIds.maxItems;
  return (
    <>
      <Column gap="md">
        <ItemPresets form={form} />
        <PhotoPicker
          photos={photos}
          maxCount={maxPhotoCount}
          hint={t('posting.item.photosHint', { limit: maxPhotoCount })}
        />
      </Column>
      <TextField
        control={control}
        name="title"
        label={t('posting.item.title')}
        placeholder={t('posting.item.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lengthCm')}
      />
      <Row wrap gap="sm" align="flex-start">
        {DIMENSION_FIELDS.map(({ name, nextName }) => (
          <WrappingCell key={name} minWidth={88}>
            <TextField
              control={control}
              name={name}
              label={t(`posting.item.${name}`)}
              unit="cm"
              inputMode="numeric"
              selectTextOnFocus
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(nextName)}
            />
          </WrappingCell>
        ))}
      </Row>
      {measurements && <SizeNotice measurements={measurements} />}
      <Row wrap gap="xl" align="flex-start">
        <WrappingCell minWidth={120}>
          <TextField
            control={control}
            name="weightKg"
            label={t('posting.item.weight')}
            unit="kg"
            inputMode="decimal"
            selectTextOnFocus
            returnKeyType="done"
          />
        </WrappingCell>
        <WrappingCell minWidth={120}>
          <Column style={styles.besideInput}>
            <SwitchField control={control} name="fragile" label={t('common.parcel.fragile')} />
          </Column>
        </WrappingCell>
      </Row>
      <TextField
        control={control}
        name="description"
        label={t('posting.item.description')}
        placeholder={t('posting.item.descriptionPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({ besideInput: { paddingTop: SPACING.xxl } });
