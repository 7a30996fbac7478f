import { clearPastDate, DEFAULT_SEARCH } from './search';

it.each([
  ['2027-03-11', null],
  ['2027-03-12', '2027-03-12'],
])('restores the date filter %s as %s on 2027-03-12', (date, expectedDate) => {
  expect(clearPastDate({ ...DEFAULT_SEARCH, date }, '2027-03-12').date).toBe(expectedDate);
});
