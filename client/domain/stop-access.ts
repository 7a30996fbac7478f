import type { PublicStop } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

/** "Floor 2, no lift · someone helps to carry". */
export function describeStopAccess(
  { floor, hasLift, hasCarryingHelp }: PublicStop,
  t: Translate,
): string {
  const upperFloorKey = hasLift ? 'common.parcel.floorWithLift' : 'common.parcel.floorWithoutLift';
  const floorText = t(floor === 0 ? 'common.parcel.groundFloor' : upperFloorKey, { floor });
  return hasCarryingHelp ? `${floorText} · ${t('common.parcel.carryingHelp')}` : floorText;
}
