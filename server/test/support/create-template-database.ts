import type { TestProject } from 'vitest/node';

import {
  createMissingDatabase,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../../dev/local-database.js';
import { prepareDatabase } from '../../src/prepare-database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Prepares one database for the run; each test file clones it. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `hayon_test_template_${process.pid}`;
  const databaseUrl = getLocalDatabaseUrl(databaseName);
  await createMissingDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseUrl);
}
