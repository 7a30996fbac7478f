import Supercluster from 'supercluster';

import type { Coordinates } from '@api/types.gen';
import { WORLD_SIZE } from '@/lib/mercator';
import { MAX_ZOOM } from '@/platform/map-view';

/** In points: about the width of a price marker. */
const CLUSTER_RADIUS = 48;

export interface ParcelGroup<Parcel> {
  position: Coordinates;
  /** In the order in which they were given. */
  parcels: Parcel[];
}

/** Groups the parcels whose markers would overlap at `zoom`. A group can have a single parcel. */
export function clusterParcels<Parcel extends { pickupPosition: Coordinates }>(
  parcels: Parcel[],
  zoom: number,
): ParcelGroup<Parcel>[] {
  // Supercluster has integer zoom levels only, so the fraction is applied to the radius.
  const zoomLevel = Math.floor(zoom);
  const clusterIndex = new Supercluster<{ parcel: Parcel }, object>({
    extent: WORLD_SIZE,
    radius: CLUSTER_RADIUS / 2 ** (zoom - zoomLevel),
    minZoom: zoomLevel,
    maxZoom: MAX_ZOOM,
  }).load(
    parcels.map((parcel) => ({
      type: 'Feature',
      properties: { parcel },
      geometry: {
        type: 'Point',
        coordinates: [parcel.pickupPosition.longitude, parcel.pickupPosition.latitude],
      },
    })),
  );

  return clusterIndex
    .getClusters([-180, -90, 180, 90], zoomLevel)
    .map(({ properties, geometry }) => {
      if ('parcel' in properties) {
        return { position: properties.parcel.pickupPosition, parcels: [properties.parcel] };
      }
      const leaves = clusterIndex.getLeaves(properties.cluster_id, Infinity);
      const members = new Set(leaves.map((leaf) => leaf.properties.parcel));
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return {
        position: { latitude, longitude },
        parcels: parcels.filter((parcel) => members.has(parcel)),
      };
    });
}
