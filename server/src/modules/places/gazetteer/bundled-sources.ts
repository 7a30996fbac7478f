import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { GEONAMES_PATHS } from './geonames.js';
import starterStreets from './starter-streets.json' with { type: 'json' };
import supplementaryLocalities from './supplementary-localities.json' with { type: 'json' };
import supplementaryPositions from './supplementary-positions.json' with { type: 'json' };

/** An entry of `communes.json` in `@etalab/decoupage-administratif`, with its French field names. */
export interface EtalabCommune {
  code: string;
  nom: string;
  type: 'commune-actuelle' | 'arrondissement-municipal' | 'commune-deleguee' | 'commune-associee';
  zone: string;
  departement: string;
  /** For a district, the code of its city. */
  commune?: string;
  /** For a former commune, the code of the commune that it merged into. */
  chefLieu?: string;
  anciensCodes?: string[];
  codesPostaux?: string[];
  population?: number;
}

/** Increment when a change to the code alters the rows that are built from unchanged sources. */
const FORMAT_VERSION = 3;

const require = createRequire(import.meta.url);
const communesPath = require.resolve('@etalab/decoupage-administratif/data/communes.json');
const intercommunalitiesPath = require.resolve('@etalab/decoupage-administratif/data/epci.json');

export async function readCommunes(): Promise<EtalabCommune[]> {
  const communes = JSON.parse(await readFile(communesPath, 'utf8')) as EtalabCommune[];
  return communes.filter((commune) => commune.zone === 'metro');
}

/** Returns the INSEE codes of the members of each intercommunality. */
export async function readIntercommunalities(): Promise<string[][]> {
  const groups = JSON.parse(await readFile(intercommunalitiesPath, 'utf8')) as {
    membres: { code: string }[];
  }[];
  return groups.map((group) => group.membres.map((member) => member.code));
}

/** Returns a hash that changes whenever a bundled source does. */
export async function computeBundledVersion(): Promise<string> {
  const hash = createHash('sha256').update(
    JSON.stringify([
      FORMAT_VERSION,
      starterStreets,
      supplementaryLocalities,
      supplementaryPositions,
    ]),
  );
  for (const sourcePath of [communesPath, intercommunalitiesPath, ...GEONAMES_PATHS]) {
    hash.update(await readFile(sourcePath));
  }
  return hash.digest('hex');
}
