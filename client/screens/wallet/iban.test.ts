import { formatIban, normalizeIban } from './iban';

it('groups an IBAN by four as it is typed', () => {
  expect(formatIban('fr76300060')).toBe('FR76 3000 60');
});

it('reads an IBAN pasted from a bank statement', () => {
  expect(normalizeIban('IBAN : BE68\u00A05390-0754 7034\n')).toBe('BE68539007547034');
});
