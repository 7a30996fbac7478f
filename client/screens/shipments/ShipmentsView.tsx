import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { ShipmentSummary } from '@api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupHeading } from '@/components/Headings';
import { PagedList } from '@/components/PagedList';
import { ParcelCard } from '@/components/parcel/ParcelCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { DraftCard } from './DraftCard';
import type { ShipmentRow } from './shipment-rows';
import { describeNextAction } from './shipment-summary';
import { useLocalDrafts } from './useLocalDrafts';
import { useShipmentRows } from './useShipmentRows';

export function ShipmentsView(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { localDrafts, reloadLocalDrafts } = useLocalDrafts();
  const { rows, query } = useShipmentRows(localDrafts);

  function renderRow(row: ShipmentRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <GroupHeading title={row.title} />;
      case 'shipment':
        return <ShipmentCard shipment={row.shipment} />;
      case 'draft':
        // The list recycles rows; the key keeps one draft's pending deletion from reaching another.
        return <DraftCard key={row.key} draft={row.draft} onDeleted={reloadLocalDrafts} />;
    }
  }

  return (
    <PagedList
      query={query}
      items={rows}
      getItemKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          illustration="parcels"
          title={t('shipments.empty.title')}
          message={t('shipments.empty.message')}
        >
          <Button
            icon="plus"
            label={t('shipments.empty.action')}
            onPress={() => navigation.navigate('PostParcel')}
          />
        </EmptyState>
      }
    />
  );
}

function ShipmentCard({ shipment }: { shipment: ShipmentSummary }): ReactNode {
  const navigation = useNavigation();
  const { badge, detail } = describeNextAction(shipment, useTranslation(), useFormatters());
  return (
    <ParcelCard
      parcel={shipment}
      priceCents={shipment.agreedPriceCents ?? undefined}
      badge={badge}
      detail={detail}
      onPress={() => navigation.navigate('Shipment', { parcelId: shipment.id })}
    />
  );
}
