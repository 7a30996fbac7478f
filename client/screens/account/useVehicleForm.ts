import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { VehicleSchema, VehicleTypeSchema } from '@api/schemas.gen';
import type { Vehicle, VehicleForm, VehicleType } from '@api/types.gen';
import { useAccount } from '@/hooks/useAccount';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/lib/formatters';

interface VehicleValues {
  type: VehicleType | 'none';
  maxLengthCm: string;
  maxVolumeM3: string;
  maxLoadKg: string;
  model: string;
  color: string;
  plate: string;
}

export type VehicleFormState = UseFormReturn<VehicleValues, unknown, VehicleForm>;

export function toVehicleValues(
  vehicle: Vehicle | null,
  { formatNumber }: Formatters,
): VehicleValues {
  const { model = '', color = '', plate = '' } = vehicle ?? {};
  const identity = { model, color, plate };
  if (!vehicle) {
    return { ...identity, type: 'none', maxLengthCm: '', maxVolumeM3: '', maxLoadKg: '' };
  }
  // Integers get no group separator: "1,000" would be read back as ambiguous.
  return {
    ...identity,
    type: vehicle.type,
    maxLengthCm: String(vehicle.maxLengthCm),
    maxVolumeM3: formatNumber(vehicle.maxVolumeM3),
    maxLoadKg: String(vehicle.maxLoadKg),
  };
}

function omitBlankTexts({ model, color, plate, ...vehicle }: Vehicle): Vehicle {
  return {
    ...vehicle,
    model: model || undefined,
    color: color || undefined,
    plate: plate || undefined,
  };
}

export function useVehicleForm(): VehicleFormState {
  const { vehicle } = useAccount();
  const formatters = useFormatters();
  const { createDecimalField, createIntegerField, createTextField } = useFieldSchemas();
  const limits = VehicleSchema.properties;

  const schema = z
    .discriminatedUnion('type', [
      z.object({
        type: z.literal('none'),
        maxLengthCm: z.string(),
        maxVolumeM3: z.string(),
        maxLoadKg: z.string(),
        model: z.string(),
        color: z.string(),
        plate: z.string(),
      }),
      z.object({
        type: z.enum(VehicleTypeSchema.enum),
        maxLengthCm: createIntegerField(limits.maxLengthCm),
        maxVolumeM3: createDecimalField(limits.maxVolumeM3),
        maxLoadKg: createIntegerField(limits.maxLoadKg),
        model: createTextField(limits.model),
        color: createTextField(limits.color),
        plate: createTextField(limits.plate),
      }),
    ])
    .transform((values): VehicleForm => ({
      vehicle: values.type === 'none' ? null : omitBlankTexts(values),
    }));

  return useForm<VehicleValues, unknown, VehicleForm>({
    resolver: zodResolver(schema),
    // A change from another device updates the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true },
    values: toVehicleValues(vehicle, formatters),
  });
}
