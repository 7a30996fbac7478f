import { ErrorCodeSchema, FieldErrorCodeSchema } from '@api/schemas.gen';
import { en } from './en';
import { fr } from './fr';
import { TRANSLATORS } from './translate';

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  // A singular form may spell its count out.
  return [...new Set(text.match(/%\{(?!count\})\w+\}/g))].sort().join();
}

const englishTexts = new Map(flattenTexts(en));
const frenchTexts = new Map(flattenTexts(fr));

it('has the same keys in both languages', () => {
  expect([...frenchTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

it('has the same placeholders in both languages', () => {
  const mismatches = [...frenchTexts].filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(englishTexts.get(key)),
  );
  expect(mismatches).toEqual([]);
});

it('translates every error code of the API', () => {
  const keys = [
    ...ErrorCodeSchema.enum.map((code) => `errors.${code}`),
    ...FieldErrorCodeSchema.enum.map((code) => `fieldErrors.${code}`),
  ];
  expect(keys.filter((key) => frenchTexts.get(key) === englishTexts.get(key))).toEqual([]);
});

it('joins French punctuation to its word with a no-break space', () => {
  expect([...frenchTexts].filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});

it('uses the French singular for zero', () => {
  expect(TRANSLATORS.fr('common.user.deliveryCount', { count: 0 })).toBe('0 livraison');
});

it("inserts a user's text unchanged", () => {
  expect(TRANSLATORS.en('shipment.callDriver', { name: "<b>$& '; --" })).toBe("Call <b>$& '; --");
});
