import { describe, expect, it } from 'vitest';

import { parseAddress } from './address-parser.js';

describe('parseAddress', () => {
  it.each([
    ['14 rue Carnot', '14'],
    ['14, rue Carnot', '14'],
    ['14b rue Carnot', '14B'],
    ['14 B rue Carnot', '14B'],
    ['14BIS rue Carnot', '14 bis'],
    ['14-16 rue Carnot', '14-16'],
    ['14 r Carnot', '14'],
    ['12/14 rue Carnot Mâcon', '12/14'],
    ['rue Carnot 12, 71000 Mâcon', '12'],
    ['rue de Lyon 12 bis Mâcon', '12 bis'],
    ['Mâcon, 14 rue Carnot', '14'],
  ])('reads the house number of "%s" as %s', (query, expectedNumber) => {
    expect(parseAddress(query).houseNumber).toBe(expectedNumber);
  });

  it.each([
    'rue du 8 Mai 1945',
    '71000 Mâcon',
    '2ème Avenue',
    'Lyon 2',
    'rue du 8 Mai 1945, Mâcon',
    'Route Nationale 7, Orange',
    'rue Mercière Lyon 2 69002',
  ])('finds no house number in "%s"', (query) => {
    expect(parseAddress(query).houseNumber).toBeNull();
  });

  it('keeps only the street, postcode and town of a postal address', () => {
    const { words } = parseAddress(
      'Mme Roux\nBât. B\n14 rue Carnot, 3e étage\n71000 Mâcon Cedex 2\nFrance',
    );

    expect(words).toEqual(['rue', 'carnot', '71000', 'macon']);
  });

  it.each(['Roissy-en-France', 'rue Anatole France'])(
    'keeps "France" at the end of "%s"',
    (query) => {
      expect(parseAddress(query).words.at(-1)).toBe('france');
    },
  );
});
