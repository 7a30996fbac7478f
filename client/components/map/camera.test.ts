import type { Coordinates } from '@api/types.gen';
import { projectPosition } from '@/lib/mercator';
import { type MapCamera, MAX_ZOOM } from '@/platform/map-view';
import { fitCamera, measureVisibleRadiusKm, panCamera, revealParcel } from './camera';

const LYON = { latitude: 45.75, longitude: 4.85 };
const MACON = { latitude: 46.31, longitude: 4.83 };
const PARIS = { latitude: 48.85, longitude: 2.35 };
const VIEWPORT = { width: 400, height: 600, margin: 20, bottomInset: 100 };

function measureScreenY(position: Coordinates, { center, zoom }: MapCamera) {
  return (
    VIEWPORT.height / 2 + (projectPosition(position).y - projectPosition(center).y) * 2 ** zoom
  );
}

describe('fitCamera', () => {
  it('fits the positions between the top margin and the bottom inset', () => {
    const camera = fitCamera([LYON, PARIS], VIEWPORT);
    expect(measureScreenY(PARIS, camera)).toBeCloseTo(20);
    expect(measureScreenY(LYON, camera)).toBeCloseTo(480);
  });

  it('stops at the maximum zoom for a single position', () => {
    expect(fitCamera([LYON], VIEWPORT).zoom).toBe(MAX_ZOOM);
  });
});

describe('revealParcel', () => {
  it('does not move when the pickup and the drop-off are visible', () => {
    const camera = revealParcel({ center: LYON, zoom: 7 }, [LYON, MACON], VIEWPORT);
    expect(measureScreenY(LYON, camera)).toBeCloseTo(300);
  });

  it('pans to show the drop-off when both ends fit', () => {
    const camera = revealParcel({ center: LYON, zoom: 7 }, [LYON, PARIS], VIEWPORT);
    expect(measureScreenY(PARIS, camera)).toBeCloseTo(20);
  });

  it('pans a pickup out from under the card', () => {
    const coveringCamera = panCamera({ center: LYON, zoom: 11 }, 0, -250);
    const camera = revealParcel(coveringCamera, [LYON, PARIS], VIEWPORT);
    expect(measureScreenY(LYON, camera)).toBeCloseTo(480);
  });

  it('keeps the zoom when the drop-off does not fit', () => {
    expect(revealParcel({ center: LYON, zoom: 11 }, [LYON, PARIS], VIEWPORT).zoom).toBe(11);
  });
});

describe('measureVisibleRadiusKm', () => {
  it('reaches the corners of the map', () => {
    // At zoom 10 a point is 153 m at the equator, and the half diagonal here is 500 points.
    const camera = { center: { latitude: 0, longitude: 0 }, zoom: 10 };
    expect(measureVisibleRadiusKm(camera, { width: 600, height: 800 })).toBeCloseTo(76.4, 0);
  });
});
