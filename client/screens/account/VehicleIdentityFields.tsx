import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { SectionHeading } from '@/components/Headings';
import { Column } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import type { VehicleFormState } from './useVehicleForm';

const FIELDS = [
  { name: 'model', autoCapitalize: 'words' },
  { name: 'color', autoCapitalize: 'sentences' },
  { name: 'plate', autoCapitalize: 'characters' },
] as const;

export function VehicleIdentityFields({
  form: { control },
}: {
  form: VehicleFormState;
}): ReactNode {
  const t = useTranslation();
  if (useWatch({ control, name: 'type' }) === 'none') {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeading
        title={t('account.vehicle.identity')}
        hint={t('account.vehicle.identityHint')}
      />
      {FIELDS.map((field) => (
        <TextField
          key={field.name}
          {...field}
          isOptional
          control={control}
          label={t(`account.vehicle.${field.name}`)}
          placeholder={t(`account.vehicle.examples.${field.name}`)}
          autoCorrect={false}
          returnKeyType="done"
        />
      ))}
    </Column>
  );
}
