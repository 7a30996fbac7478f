import { createMapsUrl } from './maps-url';

const ADDRESS = {
  addressLine: '14 rue Carnot',
  postcode: '71000',
  townName: 'Mâcon',
  latitude: 46.3,
  longitude: 4.83,
};
const ENCODED_ADDRESS = '14%20rue%20Carnot%2C%2071000%20M%C3%A2con';

it.each([
  ['android', 'geo:46.3,4.83?q=46.3,4.83'],
  ['ios', 'https://maps.apple.com/?daddr=46.3,4.83&dirflg=d'],
] as const)('hands an exact position to the maps app on %s', (platform, expectedUrl) => {
  expect(createMapsUrl({ ...ADDRESS, isApproximate: false }, platform)).toBe(expectedUrl);
});

it.each([
  ['android', `geo:46.3,4.83?q=${ENCODED_ADDRESS}`],
  ['ios', `https://maps.apple.com/?q=${ENCODED_ADDRESS}&sll=46.3,4.83`],
] as const)('adds the address to an approximate position on %s', (platform, expectedUrl) => {
  expect(createMapsUrl({ ...ADDRESS, isApproximate: true }, platform)).toBe(expectedUrl);
});
