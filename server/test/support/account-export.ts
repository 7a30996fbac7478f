import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { type Entry, fromBuffer, type ZipFile } from 'yauzl';

import type { TestUser } from './users.js';

/** Downloads the user's archive, and returns the content of each file by its name. */
export async function downloadExport(user: TestUser) {
  const { body } = await user.get('/me/export').responseType('blob').expect(200);
  const archive = await promisify<Buffer, ZipFile>(fromBuffer)(body);
  const entries: Entry[] = [];
  await once(
    archive.on('entry', (entry) => entries.push(entry)),
    'end',
  );

  const openEntry = promisify(archive.openReadStream.bind(archive));
  const files: Record<string, Buffer> = {};
  for (const entry of entries) {
    files[entry.fileName] = await buffer(await openEntry(entry));
  }
  return files;
}

/** Returns those of `values` that occur in a file name or a file of the user's archive. */
export async function findExportedValues(user: TestUser, values: string[]) {
  const text = Object.entries(await downloadExport(user)).join('\n');
  return values.filter((value) => text.includes(value));
}
