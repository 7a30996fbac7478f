import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { DeletionPreview } from '@api/types.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import { Column, Row } from '@/components/Stack';
import { getStatusBadge } from '@/domain/status-badge';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useTranslation } from '@/hooks/useTranslation';

export function DeletionBlockers({
  blockingParcels,
}: Pick<DeletionPreview, 'blockingParcels'>): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const openParcel = useOpenParcel();

  return (
    <ScreenBody
      footer={
        <Button
          variant="outline"
          label={t('common.contactSupport')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <ResultView
        tone="warning"
        icon="truck"
        title={t('account.deletion.blocked')}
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
      </ResultView>
    </ScreenBody>
  );
}
