import type { ReactNode } from 'react';

import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { useTranslation } from '@/hooks/useTranslation';
import type { WizardForm } from '../parcel-form';

const DIMENSION_FIELDS = [
  { name: 'lengthCm', nextName: 'widthCm' },
  { name: 'widthCm', nextName: 'heightCm' },
  { name: 'heightCm', nextName: 'weightKg' },
] as const;
/** Two fields share a line. */
const MIN_FIELD_WIDTH = 124;

interface ItemFieldsProps {
  form: WizardForm;
  index: number;
  /** A single item needs no name besides the parcel's title. */
  hasName: boolean;
}

export function ItemFields({ form, index, hasName }: ItemFieldsProps): ReactNode {
  const t = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      {hasName && (
        <TextField
          control={control}
          name={`items.${index}.name`}
          label={t('posting.item.name')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`items.${index}.lengthCm`)}
        />
      )}
      <Row wrap gap="sm" align="flex-start">
        {DIMENSION_FIELDS.map(({ name, nextName }) => (
          <WrappingCell key={name} minWidth={MIN_FIELD_WIDTH}>
            <TextField
              control={control}
              name={`items.${index}.${name}`}
              label={t(`posting.item.${name}`)}
              unit="cm"
              inputMode="numeric"
              selectTextOnFocus
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`items.${index}.${nextName}`)}
            />
          </WrappingCell>
        ))}
        <WrappingCell minWidth={MIN_FIELD_WIDTH}>
          <TextField
            control={control}
            name={`items.${index}.weightKg`}
            label={t('posting.item.weight')}
            unit="kg"
            inputMode="decimal"
            selectTextOnFocus
            returnKeyType="done"
          />
        </WrappingCell>
      </Row>
    </>
  );
}
