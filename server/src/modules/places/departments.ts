import departments from '@etalab/decoupage-administratif/data/departements.json' with { type: 'json' };

import { getNameWords } from './place-words.js';

const NAME_WORDS_BY_CODE = new Map(departments.map(({ code, nom }) => [code, getNameWords(nom)]));

export function getDepartmentCode({ communeCode }: { communeCode: string }): string {
  return communeCode.slice(0, 2);
}

export function getDepartmentWords(place: { communeCode: string }): string[] {
  return NAME_WORDS_BY_CODE.get(getDepartmentCode(place)) ?? [];
}
