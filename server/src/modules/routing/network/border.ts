import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { merge } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';

import {
  type Coordinates,
  type PlanePoint,
  projectCoordinates,
} from '../../../common/coordinates.js';
import { PointIndex } from './point-index.js';

type Outline = ReturnType<typeof merge>;

/** The land border of France, from Natural Earth. */
export interface Border {
  neighborsOutline: Outline;
  frenchVertexIndex: PointIndex<PlanePoint>;
}

/** ISO 3166-1 numeric codes. The neighbours are AD, BE, CH, DE, ES, IT and LU. */
const FRANCE_ID = '250';
const NEIGHBOR_IDS = ['020', '056', '756', '276', '724', '380', '442'];
/** The outlines are simplified, so French land can lie this far beyond them. */
const MARGIN_KM = 3;

const require = createRequire(import.meta.url);

export async function readBorder(): Promise<Border> {
  const text = await readFile(require.resolve('world-atlas/countries-10m.json'), 'utf8');
  const world = JSON.parse(text) as Topology<{ countries: GeometryCollection }>;
  const mergeCountries = (ids: unknown[]): Outline =>
    merge(
      world,
      world.objects.countries.geometries.filter((country): country is MultiPolygon =>
        ids.includes(country.id),
      ),
    );
  const frenchVertices = mergeCountries([FRANCE_ID])
    .coordinates.flat(2)
    .map(([longitude = NaN, latitude = NaN]) => projectCoordinates({ latitude, longitude }));
  return {
    neighborsOutline: mergeCountries(NEIGHBOR_IDS),
    frenchVertexIndex: new PointIndex(frenchVertices),
  };
}

export function isBeyondBorder(border: Border, position: Coordinates): boolean {
  return (
    booleanPointInPolygon([position.longitude, position.latitude], border.neighborsOutline) &&
    border.frenchVertexIndex.listWithin(projectCoordinates(position), MARGIN_KM).length === 0
  );
}
