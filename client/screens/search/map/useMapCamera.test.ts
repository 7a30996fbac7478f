import { act, renderHook } from '@testing-library/react-native';

import type { Coordinates, SearchResult } from '@api/types.gen';
import type { SearchArea } from '@/domain/search';
import { useMapCamera } from './useMapCamera';

const LILLE = { label: 'Lille', latitude: 50.63, longitude: 3.06 };
const REIMS = { label: 'Reims', latitude: 49.26, longitude: 4.03 };
const AREA: SearchArea = {
  kind: 'route',
  route: { origin: LILLE, stops: [], destination: REIMS, corridorKm: 20, weekdays: [] },
};

it('stays zoomed to a tapped cluster when the corridor loads afterwards', () => {
  const { result, rerender } = renderHook((outline: Coordinates[] | undefined) =>
    useMapCamera(AREA, outline, { width: 390, height: 600 }),
  );
  act(() => result.current.zoomToParcels([{ pickupPosition: LILLE } as unknown as SearchResult]));
  const zoomedCamera = result.current.requestedCamera;

  rerender([LILLE, REIMS]);

  expect(result.current.requestedCamera).toEqual(zoomedCamera);
});
