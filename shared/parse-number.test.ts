import { parseCents, parseNumber } from './parse-number';

it.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['19,99', 1999],
  ['1 200,50', 120_050],
  ['1\u202F200,50\u00A0€', 120_050],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['60 €', 6000],
  ['€60', 6000],
  ['60,', 6000],
  ['12€50', 1250],
  ['1 200 euros 05', 120_005],
  ['\u202D１２\u200B', 1200],
])('reads "%s" as %i cents', (text, value) => {
  expect(parseCents(text)).toEqual({ value });
});

it.each([
  ['0,5', 0.5],
  [',5', 0.5],
  ['0,125', 0.125],
  [' 38 KG ', 38],
])('reads "%s" as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

it.each(['1,200', '1.200'])('does not guess at "%s"', (text) => {
  expect(parseCents(text)).toEqual({ error: 'ambiguous_number' });
});

it.each(['', '.', 'sixty', '-5', '1e3', '12 50', '1,2,3'])('refuses "%s"', (text) => {
  expect(parseNumber(text)).toEqual({ error: 'not_a_number' });
});

it('refuses a fraction of a cent', () => {
  expect(parseCents('12,5051')).toEqual({ error: 'too_precise' });
});
