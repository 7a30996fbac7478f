import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/Chip';
import { useTranslation } from '@/hooks/useTranslation';
import { MEASUREMENT_FIELDS, type WizardForm } from './parcel-form';

/** Typical measurements, which the sender then corrects. */
const PRESETS = [
  { name: 'sofa', lengthCm: 160, widthCm: 85, heightCm: 80, weightKg: 40 },
  { name: 'bike', lengthCm: 175, widthCm: 55, heightCm: 100, weightKg: 14 },
  { name: 'table', lengthCm: 140, widthCm: 80, heightCm: 75, weightKg: 25 },
  { name: 'boxes', lengthCm: 55, widthCm: 35, heightCm: 90, weightKg: 30 },
  { name: 'washingMachine', lengthCm: 60, widthCm: 60, heightCm: 85, weightKg: 70 },
  { name: 'armchair', lengthCm: 80, widthCm: 80, heightCm: 95, weightKg: 20 },
  { name: 'dresser', lengthCm: 100, widthCm: 50, heightCm: 85, weightKg: 35 },
  { name: 'fridge', lengthCm: 60, widthCm: 65, heightCm: 180, weightKg: 65 },
  { name: 'mattress', lengthCm: 190, widthCm: 140, heightCm: 22, weightKg: 28 },
  { name: 'suitcase', lengthCm: 70, widthCm: 45, heightCm: 30, weightKg: 20 },
] as const;
type Preset = (typeof PRESETS)[number];

export function ItemPresets({ form }: { form: WizardForm }): ReactNode {
  const t = useTranslation();
  const measurements = useWatch({ control: form.control, name: MEASUREMENT_FIELDS });
  const getLabel = (preset: Preset): string => t(`posting.presets.${preset.name}`);
  const isApplied = (preset: Preset): boolean =>
    MEASUREMENT_FIELDS.every((name, index) => String(preset[name]) === measurements[index]);

  function applyPreset(preset: Preset): void {
    for (const name of MEASUREMENT_FIELDS) {
      form.setValue(name, String(preset[name]), { shouldDirty: true });
    }
    const title = form.getValues('title');
    const hasCustomTitle = title !== '' && !PRESETS.map(getLabel).includes(title);
    if (!hasCustomTitle) {
      form.setValue('title', getLabel(preset), { shouldDirty: true });
    }
  }

  return (
    <ChipRow>
      {PRESETS.map((preset) => (
        <Chip
          key={preset.name}
          label={getLabel(preset)}
          isSelected={isApplied(preset)}
          onPress={() => applyPreset(preset)}
        />
      ))}
    </ChipRow>
  );
}
