import { getInitials } from './initials';

it.each([
  ['Karim B.', 'KB'],
  ['🇫🇷 Paul', 'P'],
  ['👨‍👩‍👧émilie (Lyon) Roux', 'ÉL'],
  ['🚚🚚', '?'],
])('abbreviates "%s" as "%s"', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
