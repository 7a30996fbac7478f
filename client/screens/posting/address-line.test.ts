import { suggestAddressLine } from './address-line';

it("uses the gazetteer's spelling of a known street", () => {
  const street = {
    houseNumber: '14',
    streetName: 'Rue Carnot',
    localityName: null,
    townName: 'Mâcon',
  };
  expect(suggestAddressLine(street, '14 r carnot macon')).toBe('14 Rue Carnot');
});

it.each([
  ['12 rue des Lilas macon', 'Mâcon', '12 rue des Lilas'],
  ['12 rue des Lilas, 71000 Mâc', 'Mâcon', '12 rue des Lilas'],
  ['12 rue des Lilas 71000', 'Mâcon', '12 rue des Lilas'],
  ['12 rue des Lilas st etienne', 'Saint-Étienne', '12 rue des Lilas'],
  ['12, rue des Lilas, Mâcon', 'Mâcon', '12 rue des Lilas'],
  ['rue des Lilas 12, 71000 Mâcon', 'Mâcon', 'rue des Lilas 12'],
  ['Mme Roux, 12 rue des Lilas, 71000 Mâcon, 06 39 98 12 34', 'Mâcon', '12 rue des Lilas'],
  ['12 route de Tours, 37000 Tours', 'Tours', '12 route de Tours'],
  ['12 route de Tours Tours', 'Tours', '12 route de Tours'],
])('keeps the unknown street of "%s"', (searchText, townName, expectedLine) => {
  const town = { houseNumber: '12', streetName: null, localityName: null, townName };
  expect(suggestAddressLine(town, searchText)).toBe(expectedLine);
});

const CLUNY = { houseNumber: null, streetName: null, localityName: null, townName: 'Cluny' };

it.each([
  ['Lieu-dit Les Granges, 71250 Cluny', 'Lieu-dit Les Granges'],
  ['Les Granges 71250 Cluny', 'Les Granges'],
  ['chemin du Moulin cluny', 'chemin du Moulin'],
])('keeps the unnumbered line of "%s"', (searchText, expectedLine) => {
  expect(suggestAddressLine(CLUNY, searchText)).toBe(expectedLine);
});

it.each(['cluny', 'clunny 71250', '71 250', 'Cluny, Saône-et-Loire'])(
  'proposes nothing for the town "%s"',
  (searchText) => {
    expect(suggestAddressLine(CLUNY, searchText)).toBe('');
  },
);
