import { extractText } from 'unpdf';

import type { TestUser } from './users.js';

/** Every run of white space becomes one space. */
export async function readPdfText(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

export async function downloadPdfText(user: TestUser, path: string) {
  const { body } = await user.get(path).expect(200).expect('Content-Type', 'application/pdf');
  return readPdfText(body);
}
