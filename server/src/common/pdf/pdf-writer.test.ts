import fc from 'fast-check';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';

import { PdfWriter } from './pdf-writer.js';

async function printPages(writeContent: (writer: PdfWriter) => void | Promise<void>) {
  const writer = new PdfWriter({
    title: '',
    subtitle: '',
    footer: '',
    locale: 'en',
    createdAt: new Date(0),
  });
  await writeContent(writer);
  const { content } = await writer.finishFile('test.pdf');
  return (await extractText(new Uint8Array(content))).text;
}

it.each([
  'Łukasz Żółć',
  'Nguyễn Thị',
  'Дмитрий',
  'محمد بن علي',
  'דוד לוי',
  '李明',
  '김민수',
  '🚚',
  'constructor',
])('prints the name %s', async (name) => {
  const [page] = await printPages((writer) => writer.writeParagraph(name));
  expect(page).toContain(name);
});

it('prints the text that follows any other text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 40 }), async (text) => {
      const [page] = await printPages((writer) => writer.writeParagraph(`${text} END`));
      expect(page).toContain('END');
    }),
    { numRuns: 10 },
  );
});

it('breaks a word that is wider than its column', async () => {
  const [page] = await printPages((writer) =>
    writer.writeRow([{ text: 'W'.repeat(40), width: 0.5 }]),
  );
  expect(page).toMatch(/^W{20,30}\nW{10,20}$/m);
});

it("repeats a table's header on each page", async () => {
  const rows = Array.from({ length: 40 }, () => ['Sofa']);
  const pages = await printPages((writer) =>
    writer.writeTable([{ text: 'Parcel', width: 1 }], rows),
  );
  expect(pages).toEqual([expect.stringContaining('Parcel'), expect.stringContaining('Parcel')]);
});
