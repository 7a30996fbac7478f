import type { ReactNode } from 'react';

import type { DeletionPreview } from '@api/types.gen';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Column, Row } from '@/components/Stack';
import { getStatusBadge } from '@/domain/status-badge';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useTranslation } from '@/hooks/useTranslation';
import { DeletionRefusal } from './DeletionRefusal';

export function DeletionBlockers({
  blockingParcels,
}: Pick<DeletionPreview, 'blockingParcels'>): ReactNode {
  const t = useTranslation();
  const openParcel = useOpenParcel();

  return (
    <DeletionRefusal
      icon="truck"
      message={t('account.deletion.blockedHint', { count: blockingParcels.length })}
    >
      <Column gap="md">
        {blockingParcels.map(({ parcel, role }) => (
          <Card key={parcel.id} padding="md" onPress={() => openParcel(parcel.id, role)}>
            <ParcelLine parcel={parcel}>
              <Icon name="chevron-right" size={18} color="muted" />
            </ParcelLine>
            <Row wrap gap="xs">
              <Badge {...getStatusBadge(parcel.status, t)} />
              <Badge label={t(`account.deletion.roles.${role}`)} />
            </Row>
          </Card>
        ))}
      </Column>
    </DeletionRefusal>
  );
}
