import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { Coordinates } from '../../../common/coordinates.js';

export interface Town extends Coordinates {
  name: string;
  departmentCode: string;
  population: number;
  /** False where other rows count the same people: a locality, or a city that has districts. */
  isPopulationCenter: boolean;
}

const rowSchema = z.object({
  name: z.string().min(1),
  class: z.enum([
    'motorway',
    'hill_motorway',
    'expressway',
    'national',
    'regional',
    'mountain',
    'ferry',
  ]),
  towns: z.string().min(1),
});
export type RoadClass = z.output<typeof rowSchema>['class'];

export interface Road {
  name: string;
  roadClass: RoadClass;
  towns: Town[];
}

/** The working directory must be `server/`. */
const ROAD_TABLE_PATH = 'data/roads.csv';
/** `Mâcon (71)`, or `Tournus` in the department of the previous town. */
const TOWN_REFERENCE_PATTERN = /^(?<name>.+?)(?: \((?<departmentCode>\w\w)\))?$/;

/** Reads the road table. Among `towns` of the same name and department, the last one is used. */
export async function readRoads(towns: Town[]): Promise<Road[]> {
  const townsByReference = new Map(
    towns.map((town) => [`${town.name} (${town.departmentCode})`, town]),
  );
  const records = parse(await readFile(ROAD_TABLE_PATH), { columns: true, delimiter: ';' });
  return z
    .array(rowSchema)
    .parse(records)
    .map((row) => ({
      name: row.name,
      roadClass: row.class,
      towns: parseTownReferences(row.towns).map((reference) => {
        const town = townsByReference.get(reference);
        if (!town) {
          throw new Error(`Road ${row.name} refers to ${reference}, which the gazetteer lacks.`);
        }
        return town;
      }),
    }));
}

function parseTownReferences(text: string): string[] {
  let departmentCode: string | undefined;
  return text.split(', ').map((reference) => {
    const groups = TOWN_REFERENCE_PATTERN.exec(reference)?.groups;
    departmentCode = groups?.departmentCode ?? departmentCode;
    return `${groups?.name} (${departmentCode})`;
  });
}
