import type { Vehicle } from '../../database/schema/users.js';

/** The limits that the profile form proposes for each type, smallest first. */
export const DEFAULT_VEHICLES: Vehicle[] = [
  { type: 'car', maxLengthCm: 150, maxVolumeM3: 0.8, maxLoadKg: 200 },
  { type: 'estate', maxLengthCm: 190, maxVolumeM3: 1.5, maxLoadKg: 350 },
  { type: 'small_van', maxLengthCm: 200, maxVolumeM3: 2.5, maxLoadKg: 500 },
  { type: 'large_van', maxLengthCm: 300, maxVolumeM3: 10, maxLoadKg: 1000 },
];

/** `ab 123 cd` gives `AB-123-CD`. An older or foreign plate is only put in capitals. */
export function normalizePlate(plate: string): string {
  return plate.toUpperCase().replace(/^([A-Z]{2})\W*(\d{3})\W*([A-Z]{2})$/, '$1-$2-$3');
}
