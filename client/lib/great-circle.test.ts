import { createCircleOutline } from './great-circle';

const BREST = { latitude: 48.39, longitude: -4.49 };

it('puts the top of a 111 km circle one degree north of its centre', () => {
  const latitudes = createCircleOutline(BREST, 111.2).map(({ latitude }) => latitude);
  expect(Math.max(...latitudes)).toBeCloseTo(BREST.latitude + 1);
});
