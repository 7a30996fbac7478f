import path from 'node:path';

import { Database } from '../database/database.js';
import {
  type FileProgress,
  GazetteerService,
} from '../modules/places/gazetteer/gazetteer.service.js';
import { prepareDatabase } from '../prepare-database.js';
import { runInCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

function printProgress({ filePath, rowCount, skippedRowCount, skipReasons }: FileProgress): void {
  const skippedNote =
    skippedRowCount > 0 ? `, ${skippedRowCount} skipped (${skipReasons.join('; ')})` : '';
  console.log(`${path.basename(filePath)}: ${rowCount} rows read${skippedNote}`);
}

await runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run places:import -- FILE...');
  }
  const result = await runInCommandContext([GazetteerService], async (context) => {
    await prepareDatabase(context.get(Database).url);
    return context.get(GazetteerService).importAddressFiles(filePaths, printProgress);
  });
  console.log(
    `${result.changedStreetCount} streets added or changed, ${result.correctedTownCount} town positions corrected.`,
  );
});
