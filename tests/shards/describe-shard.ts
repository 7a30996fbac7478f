// Registers its hooks for every test, and not only for the first file that imports it.
import '../support/test-phone';

import { readdirSync } from 'node:fs';

const SHARD_COUNT = 2;

/**
 * Declares a share of the whole-app tests in the calling file. Jest loads and compiles the app again
 * for each file that it runs, which would take longer than the tests do.
 */
export function describeShard(shardIndex: number) {
  const filePaths = ['acceptance', 'app']
    .flatMap((directory) => readdirSync(`tests/${directory}`).map((name) => `${directory}/${name}`))
    .filter((_, index) => index % SHARD_COUNT === shardIndex);
  describe.each(filePaths)('%s', (filePath) => {
    jest.requireActual(`../${filePath}`);
  });
}
