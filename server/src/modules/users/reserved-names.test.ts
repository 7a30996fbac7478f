import { expect, it } from 'vitest';

import { isReservedName } from './reserved-names.js';

it.each([
  'Hayon support',
  'L’équipe HAYON',
  'HayonSupport',
  'H.a.y.o.n',
  'Hay0n',
  'Équipe H4yon',
  'Hаyоn',
  'Häy\u200Don',
  'Service clients',
])('reserves "%s"', (name) => {
  expect(isReservedName(name)).toBe(true);
});

it.each(['David Ohayon', 'Natacha Yonnet', 'Martin Transport Service', '李明', 'Дмитрий'])(
  'allows "%s"',
  (name) => {
    expect(isReservedName(name)).toBe(false);
  },
);
