import fc from 'fast-check';

import type { Field, JsonSchema } from './operations.js';
import { SPECIAL_TEXT } from './valid-inputs.js';

const SEED = 20_270_308;
/** Raise it for a longer search: `MUTATIONS_PER_FIELD=60` tries every value in every field. */
const MUTATIONS_PER_FIELD = Number(process.env.MUTATIONS_PER_FIELD ?? 3);

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [[null]], { length: 1 }];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 'NaN'];
const TEXTS = [
  ...['', ' ', '\0', '\\', '%', '0', '99999999999', '9'.repeat(20), '__proto__'],
  ...[SPECIAL_TEXT, 'lone surrogate \ud83d', "a:* & | !( 'b", 'line\r\nBcc: a@example.com'],
];
const VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: [
    '00000000-0000-0000-0000-000000000000',
    '5F1E0C52-7D0B-4A57-9B52-0E6B1C2D3E4F',
    '5f1e0c52-7d0b-4a57-9b52',
    SPECIAL_TEXT,
  ],
  date: ['0000-01-01', '0001-01-01', '1970-01-01', '2027-02-30', '2027-03-28', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
};

interface Mutation {
  keys: string[];
  value: unknown;
}

/** Each mutation changes one field, so the rest of the input still reaches the handler. */
export function sampleMutations(fields: Field[]): Mutation[] {
  return fields.flatMap(({ keys, schema }, index) => {
    const values = [...listBoundaryValues(schema), ...WRONG_TYPES];
    const length = Math.min(MUTATIONS_PER_FIELD, values.length);
    const selection = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
    const [sample] = fc.sample(selection, { seed: SEED + fields.length + index, numRuns: 1 });
    return sample!.map((value) => ({ keys, value }));
  });
}

export function applyMutation(target: object, { keys: [key, ...keys], value }: Mutation) {
  const fields = target as Record<string, unknown>;
  if (keys.length === 0) {
    fields[key!] = value;
  } else {
    fields[key!] ??= keys[0] === '0' ? [] : {};
    applyMutation(fields[key!] as object, { keys, value });
  }
}

function listBoundaryValues(schema: JsonSchema): unknown[] {
  const { type, format = '', minimum = 0, maximum = 0, maxLength = 5000 } = schema;
  if (schema.enum) {
    return [...schema.enum, 'constructor'];
  }
  if (type === 'number' || type === 'integer') {
    return [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1];
  }
  if (type === 'string') {
    const longTexts = [
      'é'.repeat(maxLength),
      'a '.repeat(maxLength / 2),
      '📦'.repeat(maxLength / 2),
    ];
    return VALUES_BY_FORMAT[format] ?? [...TEXTS, ...longTexts];
  }
  return [];
}
