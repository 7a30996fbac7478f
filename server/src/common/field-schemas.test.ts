import { describe, expect, it } from 'vitest';

import {
  companyIdSchema,
  createCodeSchema,
  emailSchema,
  lineSchema,
  phoneSchema,
  textSchema,
} from './field-schemas.js';

describe('text', () => {
  it.each(['\u200B', '\u3164\u3164', '\u2800 \uFEFF', '\u200D\uFE0F', '\u0301', '\u115F\u00AD'])(
    'reads the invisible %j as empty',
    (text) => {
      expect(textSchema.parse(text)).toBe('');
    },
  );

  it.each([
    ['\u200B Ca\u00ADnapé\u202E', 'Canapé'],
    ['Canape\u0301', 'Canapé'],
    ['One\r\nTwo', 'One\nTwo'],
  ])('reads %j as %j', (text, expectedText) => {
    expect(textSchema.parse(text)).toBe(expectedText);
  });

  it.each(['👨‍👩‍👧', '🛋️', 'می\u200Cخواهم'])('keeps the shaping characters of %s', (text) => {
    expect(textSchema.parse(text)).toBe(text);
  });

  it('joins the lines of a single-line field', () => {
    expect(lineSchema.parse('14 rue\n\tCarnot')).toBe('14 rue Carnot');
  });
});

describe('phone', () => {
  it.each([
    ['0692 12 34 56', '+262692123456'],
    ['+33 6 92 12 34 56', '+262692123456'],
    ['0639 01 23 45', '+262639012345'],
    ['0690 12 34 56', '+590690123456'],
    ['0594 10 12 34', '+594594101234'],
    ['0696 12 34 56', '+596696123456'],
    ['05 08 41 23 45', '+508412345'],
    ['06 39 98 12 34', '+33639981234'],
    ['06\u202F39\u202F98\u202F12\u202F34', '+33639981234'],
    ['\u202D06 39\uFE0D 98\u201112\u201134\u202C', '+33639981234'],
  ])('reads %j as %s', (text, expectedNumber) => {
    expect(phoneSchema.parse(text)).toBe(expectedNumber);
  });
});

describe('e-mail', () => {
  it.each([
    ['o’brien@example.test', "o'brien@example.test"],
    ['anne@Côté.test', 'anne@xn--ct-cja6b.test'],
    ['anne@example.test\u200B', 'anne@example.test'],
    ['anne＠example.test', 'anne@example.test'],
    ['mailto:anne@example.test', 'anne@example.test'],
    ['<anne@example.test>', 'anne@example.test'],
  ])('reads %j as %s', (text, expectedAddress) => {
    expect(emailSchema.parse(text)).toBe(expectedAddress);
  });

  it.each(['anne@example.test/path', 'anne@exa%6Dple.test', 'a@b@example.test'])(
    'refuses %s',
    (text) => {
      expect(emailSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('company ID', () => {
  it.each([
    ['123 456 782', '123456782'],
    ['SIRET : 123\u202F456\u202F782\u00A000010', '12345678200010'],
    ['356 000 000 49837', '35600000049837'],
    ['fr 11 123456782', 'FR11123456782'],
  ])('reads %j as %s', (text, expectedId) => {
    expect(companyIdSchema.parse(text)).toBe(expectedId);
  });

  it.each(['123', 'pas de siret', '123456789', '000000000', '12345678200011', 'FR12123456782'])(
    'refuses %s',
    (text) => {
      expect(companyIdSchema.safeParse(text).success).toBe(false);
    },
  );
});

it('reads a code that was pasted with invisible characters', () => {
  expect(createCodeSchema(6).parse('\u202D123 456\u200B')).toBe('123456');
});
