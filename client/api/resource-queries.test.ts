import {
  getParcelQueryKey,
  getWalletQueryKey,
  listShipmentsInfiniteQueryKey,
} from '@api/@tanstack/react-query.gen';
import openApiDocument from '../../server/openapi.json';
import { type Change, isAffectedBy, isSubjectOf, QUERIES_BY_RESOURCE } from './resource-queries';

/** Their answer depends on no resource, is a file, or is updated by a socket frame of its own. */
const UNMAPPED_READS = [
  'estimatePrice',
  'estimateSize',
  'exportAccountData',
  'getCorridor',
  'getHealth',
  'getInvoice',
  'getPhoto',
  'getReadiness',
  'getRoute',
  'getStatement',
  'listCoverQuotes',
  'listDefaultVehicles',
  'listMessages',
  'searchPlaces',
];

const SOFA_CHANGE: Change = { resource: 'parcel', id: 'sofa' };
const SOFA_KEY = getParcelQueryKey({ path: { parcelId: 'sofa' } });
const BIKE_KEY = getParcelQueryKey({ path: { parcelId: 'bike' } });
const LIST_KEY = listShipmentsInfiniteQueryKey({ query: { stage: 'active' } });

it("maps each of the app's reads to a resource", () => {
  const knownReads = [...Object.values(QUERIES_BY_RESOURCE).flat(), ...UNMAPPED_READS];
  const appReads = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    'get' in operations && !path.startsWith('/agent/') ? [operations.get.operationId] : [],
  );

  expect(appReads.filter((operationId) => !knownReads.includes(operationId))).toEqual([]);
});

describe('a change to one parcel', () => {
  it.each([
    ['affects that parcel', SOFA_KEY, true],
    ['affects the lists of parcels', LIST_KEY, true],
    ['does not affect another parcel', BIKE_KEY, false],
    ['does not affect another resource', getWalletQueryKey(), false],
  ])('%s', (_, queryKey, isAffected) => {
    expect(isAffectedBy(queryKey, SOFA_CHANGE)).toBe(isAffected);
  });

  it('has that parcel as its subject, and not its lists', () => {
    expect([SOFA_KEY, LIST_KEY].filter((key) => isSubjectOf(key, SOFA_CHANGE))).toEqual([SOFA_KEY]);
  });
});

it('lets a change with no id affect every instance', () => {
  expect(isAffectedBy(BIKE_KEY, 'parcel')).toBe(true);
});
