import { buffer } from 'node:stream/consumers';

import { resizeImage, UNREADABLE_EXIT_CODE } from './resize-image.js';

// The entry point of `resizeInChildProcess`.

const upload = await buffer(process.stdin);
try {
  process.stdout.write(await resizeImage(upload, 'full'));
} catch {
  process.exitCode = UNREADABLE_EXIT_CODE;
}
