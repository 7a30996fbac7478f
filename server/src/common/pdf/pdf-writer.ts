import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import PDFDocument from 'pdfkit';

import type { GeneratedFile } from '../generated-file.js';
import type { Locale } from '../locale.js';
import { LOGO_SHAPES, LOGO_SIZE } from '../logo.js';
import { drawLine, measureLine, type TextStyle, wrapText } from './pdf-text.js';

export interface PdfCell {
  text: string;
  /** A share of the page's width. */
  width: number;
  style?: keyof typeof TEXT_STYLES;
  isRightAligned?: boolean;
}

interface PdfMetadata {
  title: string;
  subtitle: string;
  /** One line, at the foot of each page. */
  footer: string;
  locale: Locale;
  createdAt: Date;
}

// Lengths are in points, on an A4 page.
const MARGIN = 48;
const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
const CONTENT_BOTTOM = 780;
const FOOTER_TOP = 796;
const LOGO_WIDTH = 32;
const COLUMN_GAP = 10;
const LINE_SPACING = 1.45;

const TEXT_STYLES = {
  title: { size: 20, weight: 'bold', color: '#111827' },
  total: { size: 12, weight: 'bold', color: '#1E40AF' },
  strong: { size: 9.5, weight: 'bold', color: '#111827' },
  body: { size: 9.5, weight: 'regular', color: '#111827' },
  label: { size: 8, weight: 'bold', color: '#4B5563' },
  note: { size: 8, weight: 'regular', color: '#4B5563' },
} satisfies Record<string, TextStyle>;

/** Writes a document in the brand's look, as rows of cells from top to bottom. */
export class PdfWriter {
  private readonly document: PDFKit.PDFDocument;
  private readonly linesByCell = new WeakMap<PdfCell, string[]>();
  private y = MARGIN;

  constructor(private readonly metadata: PdfMetadata) {
    const { title, subtitle, locale, createdAt } = metadata;
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      lang: locale,
      info: { Title: `${title} ${subtitle}`, CreationDate: createdAt },
    });
    this.drawLogo();
    this.writeRow([
      { text: '', width: 0.085 },
      { text: 'Hayon', width: 0.215, style: 'title' },
      { text: title, width: 0.7, style: 'title', isRightAligned: true },
    ]);
    this.writeRow([{ text: subtitle, width: 1, style: 'total', isRightAligned: true }]);
    this.skipLines(2);
  }

  skipLines(lineCount: number): void {
    this.y += lineCount * TEXT_STYLES.body.size * LINE_SPACING;
  }

  writeParagraph(text: string, style?: PdfCell['style']): void {
    this.writeRow([{ text, width: 1, style }]);
  }

  writeRow(cells: PdfCell[]): void {
    this.breakPageBefore(cells);
    this.drawCells(cells);
  }

  /** Writes a label and its amount in the right half of the page. */
  writeTotal(label: string, amount: string, style?: PdfCell['style']): void {
    this.skipLines(0.4);
    this.writeRow([
      { text: '', width: 0.5 },
      { text: label, width: 0.3, style },
      { text: amount, width: 0.2, style, isRightAligned: true },
    ]);
  }

  /** Draws a separator line under each row, and repeats `header` on each page. */
  async writeTable(header: PdfCell[], rows: string[][]): Promise<void> {
    const headerCells = header.map((cell): PdfCell => ({ ...cell, style: 'label' }));
    this.breakPageBefore(headerCells);
    this.drawRuledCells(headerCells);
    for (const row of rows) {
      const cells = header.map((cell, index) => ({ ...cell, text: row[index] ?? '' }));
      if (this.breakPageBefore(cells)) {
        this.drawRuledCells(headerCells);
        // Yields to the event loop, so that a long table does not delay other requests.
        await setImmediate();
      }
      this.drawRuledCells(cells);
    }
  }

  async finishFile(filename: string): Promise<GeneratedFile> {
    const pageCount = this.document.bufferedPageRange().count;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      this.document.switchToPage(pageIndex);
      this.y = FOOTER_TOP;
      this.drawCells([
        { text: this.metadata.footer, width: 0.9, style: 'note' },
        {
          text: `${pageIndex + 1} / ${pageCount}`,
          width: 0.1,
          style: 'note',
          isRightAligned: true,
        },
      ]);
    }
    this.document.end();
    return { filename, contentType: 'application/pdf', content: await buffer(this.document) };
  }

  /** Starts a page if `cells` would overflow this one, and returns whether it did. */
  private breakPageBefore(cells: PdfCell[]): boolean {
    const overflowsPage = cells.some(
      (cell) => this.y + this.wrapCell(cell).length * getLineHeight(cell) > CONTENT_BOTTOM,
    );
    if (overflowsPage) {
      this.document.addPage();
      this.y = MARGIN;
    }
    return overflowsPage;
  }

  private drawRuledCells(cells: PdfCell[]): void {
    this.skipLines(0.3);
    this.drawCells(cells);
    this.skipLines(0.3);
    this.document.rect(MARGIN, this.y, CONTENT_WIDTH, 0.5).fill('#E5E7EB');
  }

  private drawCells(cells: PdfCell[]): void {
    const top = this.y;
    let left = MARGIN;
    for (const cell of cells) {
      const style = getStyle(cell);
      const right = left + cell.width * CONTENT_WIDTH;
      const lines = this.wrapCell(cell);
      for (const [index, line] of lines.entries()) {
        drawLine(this.document, line, style, {
          x: cell.isRightAligned ? right - measureLine(this.document, line, style) : left,
          baselineY: top + index * getLineHeight(cell) + 1.1 * style.size,
        });
      }
      this.y = Math.max(this.y, top + lines.length * getLineHeight(cell));
      left = right;
    }
  }

  private wrapCell(cell: PdfCell): string[] {
    const width = cell.width * CONTENT_WIDTH - COLUMN_GAP;
    const lines =
      this.linesByCell.get(cell) ?? wrapText(this.document, cell.text, getStyle(cell), width);
    this.linesByCell.set(cell, lines);
    return lines;
  }

  private drawLogo(): void {
    this.document
      .save()
      .translate(MARGIN, MARGIN - 1)
      .scale(LOGO_WIDTH / LOGO_SIZE);
    LOGO_SHAPES.forEach(({ path, fill }) => this.document.path(path).fill(fill));
    this.document.restore();
  }
}

function getStyle({ style = 'body' }: PdfCell): TextStyle {
  return TEXT_STYLES[style];
}

function getLineHeight(cell: PdfCell): number {
  return getStyle(cell).size * LINE_SPACING;
}
