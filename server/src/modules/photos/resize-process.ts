import { buffer } from 'node:stream/consumers';

import { resizeImage } from './resize-image.js';

// The entry point of `resizeInChildProcess`.

process.stdout.write(await resizeImage(await buffer(process.stdin), 'full'));
