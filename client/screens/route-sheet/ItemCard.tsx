import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ItemList } from '@/components/parcel/ItemList';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { isAwaitingHandover } from '@/domain/handover-progress';
import { describeLoad } from '@/domain/parcel-load';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function ItemCard({ sheet }: { sheet: RouteSheet }): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { photoId, photoIds, description, fragile, urgent } = sheet;
  const isUndelivered = isAwaitingHandover(sheet);

  return (
    <Card
      padding="md"
      gap="sm"
      onPress={
        photoId ? () => navigation.navigate('PhotoViewer', { photoId, photoIds }) : undefined
      }
    >
      <ParcelLine parcel={sheet} detail={describeLoad(sheet, t, formatters)}>
        {isUndelivered && (
          <Column align="flex-end">
            <Price cents={sheet.agreedPriceCents} color="accent" />
            <AppText variant="caption" color="muted">
              {t('handover.sheet.youEarn')}
            </AppText>
          </Column>
        )}
      </ParcelLine>
      {isUndelivered && sheet.itemCount > 1 && <Divider />}
      {isUndelivered && <ItemList parcel={sheet} />}
      {isUndelivered && (fragile || urgent) && (
        <Row wrap gap="xs">
          {urgent && <Badge tone="error" icon="zap" label={t('common.parcel.urgent')} />}
          {fragile && <Badge tone="warning" label={t('common.parcel.fragile')} />}
        </Row>
      )}
      {isUndelivered && description ? (
        <AppText variant="small" color="muted">
          {description}
        </AppText>
      ) : null}
    </Card>
  );
}
