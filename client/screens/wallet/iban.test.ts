import { findIbanError, formatIban, normalizeIban } from './iban';

it('groups an IBAN by four as it is typed', () => {
  expect(formatIban('fr76300060')).toBe('FR76 3000 60');
});

it('reads an IBAN pasted from a bank statement', () => {
  expect(normalizeIban('IBAN : BE68\u00A05390-0754 7034\n')).toBe('BE68539007547034');
});

it.each(['FR7630006000011234567890189', 'BE68539007547034'])('accepts %s', (iban) => {
  expect(findIbanError(iban)).toBeUndefined();
});

it('refuses an IBAN with two digits swapped', () => {
  expect(findIbanError('FR7630006000011234567890198')).toBe('invalid');
});

it('refuses a valid IBAN outside the SEPA area', () => {
  expect(findIbanError('AE070331234567890123456')).toBe('outsideSepa');
});
