import { expect, it } from 'vitest';

import { type CsvCell, formatCsv } from './csv.js';

const formatCell = (cell: CsvCell) =>
  formatCsv([[cell]])
    .toString()
    .slice(1, -2);

it('starts with a byte order mark, and separates cells with semicolons', () => {
  expect(formatCsv([['Zoé', 2, null]]).toString()).toBe('\uFEFFZoé;2;\r\n');
});

it.each([
  [123_450, '1234,50'],
  [-500, '-5,00'],
])('writes %i cents as the number %s', (cents, expectedText) => {
  expect(formatCell({ cents })).toBe(expectedText);
});

it.each(['=1+1', '+33', '-2', '@SUM(A1)'])('keeps %s from becoming a formula', (text) => {
  expect(formatCell(text)).toBe(`'${text}`);
});

it.each(['a;b', 'a,=1+1', 'a\n=1+1'])('quotes %j, so that it stays one cell', (text) => {
  expect(formatCell(text)).toBe(`"${text}"`);
});
