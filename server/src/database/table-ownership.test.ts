import { readdirSync, readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

/** These erase rows wherever they are. */
const ERASING_MODULES = ['account-deletion', 'cleanup'];

function readSource(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('\n');
}

const tableNames = [...readSource('src/database/schema').matchAll(/(\w+) = pgTable/g)].map(
  ([, tableName]) => tableName!,
);
const modules = readdirSync('src/modules')
  .filter((name) => !ERASING_MODULES.includes(name))
  .map((name) => ({ name, source: readSource(`src/modules/${name}`) }));

function listWritingModules(tableName: string) {
  const writePattern = new RegExp(
    String.raw`\.(insert|update|delete)\(${tableName}\)|(insert|update)Row\(\s*[\w.]+,\s*${tableName},|(insert into|update|delete from) \$\{${tableName}\}`,
  );
  return modules.filter(({ source }) => writePattern.test(source)).map(({ name }) => name);
}

it('detects the module that writes a table', () => {
  expect(listWritingModules('parcels')).toEqual(['parcels']);
});

it('lets only one module write each table', () => {
  const sharedTables = tableNames
    .map((tableName) => ({ tableName, moduleNames: listWritingModules(tableName) }))
    .filter(({ moduleNames }) => moduleNames.length > 1);

  expect(sharedTables).toEqual([]);
});

it('lets other modules change a user only through a named command', () => {
  const callers = modules.filter(({ source }) => source.includes('.updateUser('));
  expect(callers.map(({ name }) => name)).toEqual(['users']);
});
