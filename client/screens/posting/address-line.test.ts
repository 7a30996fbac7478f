import { suggestAddressLine } from './address-line';

it("uses the gazetteer's spelling of a known street", () => {
  const street = { houseNumber: '14', streetName: 'Rue Carnot', townName: 'Mâcon' };
  expect(suggestAddressLine(street, '14 r carnot macon')).toBe('14 Rue Carnot');
});

it.each([
  ['12 rue des Lilas macon', 'Mâcon', '12 rue des Lilas'],
  ['12 rue des Lilas, 71000 Mâc', 'Mâcon', '12 rue des Lilas'],
  ['12 rue des Lilas 71000', 'Mâcon', '12 rue des Lilas'],
  ['12 rue des Lilas st etienne', 'Saint-Étienne', '12 rue des Lilas'],
  ['12 route de Tours Tours', 'Tours', '12 route de Tours'],
])('keeps the unknown street of "%s"', (searchText, townName, expectedLine) => {
  const town = { houseNumber: '12', streetName: null, townName };
  expect(suggestAddressLine(town, searchText)).toBe(expectedLine);
});

it('proposes nothing when only a town was typed', () => {
  const town = { houseNumber: null, streetName: null, townName: 'Mâcon' };
  expect(suggestAddressLine(town, 'macon')).toBe('');
});
