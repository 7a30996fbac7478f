import { useWatch } from 'react-hook-form';

import type { EstimateSizeData } from '@api/types.gen';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { MEASUREMENT_FIELDS, PARCEL_LIMITS, type WizardForm } from './parcel-form';

/** The item's measurements as numbers, or undefined until the three dimensions are valid. */
export function useMeasurements(
  control: WizardForm['control'],
): EstimateSizeData['query'] | undefined {
  const { createIntegerField, createDecimalField } = useFieldSchemas();
  const [length, width, height, weight] = useWatch({ control, name: MEASUREMENT_FIELDS });
  const lengthCm = createIntegerField(PARCEL_LIMITS.lengthCm).safeParse(length).data;
  const widthCm = createIntegerField(PARCEL_LIMITS.widthCm).safeParse(width).data;
  const heightCm = createIntegerField(PARCEL_LIMITS.heightCm).safeParse(height).data;
  const weightKg = createDecimalField(PARCEL_LIMITS.weightKg).safeParse(weight).data;
  return lengthCm && widthCm && heightCm ? { lengthCm, widthCm, heightCm, weightKg } : undefined;
}
