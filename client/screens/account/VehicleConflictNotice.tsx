import type { ReactNode } from 'react';

import type { Vehicle } from '@api/types.gen';
import { ConflictNotice, type FieldChange } from '@/components/ConflictNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { LIMIT_FIELDS } from './VehicleFields';

interface VehicleConflictNoticeProps {
  before: Vehicle | null;
  after: Vehicle | null;
}

export function VehicleConflictNotice({ before, after }: VehicleConflictNoticeProps): ReactNode {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const formatType = (vehicle: Vehicle | null): string =>
    t(vehicle ? `common.vehicles.${vehicle.type}` : 'account.vehicle.none');

  function listChanges(): FieldChange[] {
    if (!before || !after || before.type !== after.type) {
      return [
        { label: t('account.menu.vehicle'), before: formatType(before), after: formatType(after) },
      ];
    }
    return [
      ...LIMIT_FIELDS.map(({ name, unit }) => ({
        label: t(`account.vehicle.${name}`),
        before: `${formatNumber(before[name])}\u00A0${unit}`,
        after: `${formatNumber(after[name])}\u00A0${unit}`,
      })),
      ...(['model', 'color', 'plate'] as const).map((name) => ({
        label: t(`account.vehicle.${name}`),
        before: before[name] ?? '',
        after: after[name] ?? '',
      })),
    ];
  }

  return <ConflictNotice title={t('account.vehicle.conflict')} changes={listChanges()} />;
}
