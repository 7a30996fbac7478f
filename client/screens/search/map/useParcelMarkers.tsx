import type { SearchResult } from '@api/types.gen';
import {
  CLUSTER_MARKER_SIZE,
  ClusterMarker,
  DotMarker,
  measurePriceMarker,
  POINT_MARKER_SIZE,
  PriceMarker,
} from '@/components/map/MarkerViews';
import { isSamePosition } from '@/domain/search';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { MapMarker } from '@/platform/map-view';
import { clusterParcels, type ParcelGroup } from './clustering';

const Z_INDEXES = { price: 1, cluster: 2, drop: 3, selectedPrice: 4 };

interface ParcelMarkerOptions {
  parcels: SearchResult[];
  selectedParcel: SearchResult | undefined;
  zoom: number;
  onSelect: (parcel: SearchResult) => void;
  /** Called for a cluster that zooming in can split. */
  onExpand: (parcels: SearchResult[]) => void;
}

export function useParcelMarkers({
  parcels,
  selectedParcel,
  zoom,
  onSelect,
  onExpand,
}: ParcelMarkerOptions): MapMarker[] {
  const t = useTranslation();
  const { formatEuros } = useFormatters();

  function createPriceMarker(parcel: SearchResult, isSelected: boolean): MapMarker {
    const price = formatEuros(parcel.suggestedPriceCents);
    return {
      id: `parcel/${parcel.id}/${price}/${isSelected}`,
      position: parcel.pickupPosition,
      size: measurePriceMarker(price),
      zIndex: isSelected ? Z_INDEXES.selectedPrice : Z_INDEXES.price,
      content: <PriceMarker price={price} isSelected={isSelected} />,
      action: { label: `${parcel.title}, ${price}`, onPress: () => onSelect(parcel) },
    };
  }

  function createGroupMarkers(group: ParcelGroup<SearchResult>): MapMarker[] {
    const [firstParcel] = group.parcels;
    const parcelCount = group.parcels.length;
    if (!firstParcel) {
      return [];
    }
    if (parcelCount === 1) {
      return [createPriceMarker(firstParcel, false)];
    }
    const clusterMarker = {
      id: `cluster/${firstParcel.id}/${parcelCount}`,
      position: group.position,
      size: CLUSTER_MARKER_SIZE,
      zIndex: Z_INDEXES.cluster,
      content: <ClusterMarker parcelCount={parcelCount} />,
      action: {
        label: t('search.map.cluster', { count: parcelCount, town: firstParcel.pickupTown }),
        onPress: () =>
          isGroupAtPickup(group, firstParcel) ? onSelect(firstParcel) : onExpand(group.parcels),
      },
    };
    return [clusterMarker];
  }

  const groupMarkers = clusterParcels(parcels, zoom).flatMap(createGroupMarkers);
  // iOS keeps a pointer to the tapped marker, so it stays mounted under the selection's own marker.
  return selectedParcel
    ? [...groupMarkers, createDropMarker(selectedParcel), createPriceMarker(selectedParcel, true)]
    : groupMarkers;
}

function isGroupAtPickup({ parcels }: ParcelGroup<SearchResult>, parcel: SearchResult): boolean {
  return parcels.every(({ pickupPosition }) =>
    isSamePosition(pickupPosition, parcel.pickupPosition),
  );
}

function createDropMarker({ dropPosition }: SearchResult): MapMarker {
  return {
    id: 'drop',
    position: dropPosition,
    size: POINT_MARKER_SIZE,
    zIndex: Z_INDEXES.drop,
    content: <DotMarker tone="sender" />,
  };
}
