import { type FontRun, type FontWeight, splitIntoFontRuns } from './font-runs.js';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

// PDFKit prints a text in one font, so these functions measure, wrap and draw run by run.

export function measureLine(document: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  return splitIntoFontRuns(line, style.weight).reduce(
    (width, run) =>
      width + selectRunFont(document, run, style).widthOfString(run.text, getOptions(run)),
    0,
  );
}

export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  const measureWidth = (piece: string): number => measureLine(document, piece, style);
  const singleLine = text.replace(/[\t\n ]+/g, ' ');
  if (measureWidth(singleLine) <= width) {
    return [singleLine];
  }
  const pieces = singleLine
    .split(/(?<= )/)
    .flatMap((word) => (measureWidth(word) <= width ? word : [...word]));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    if (lineWidth + measureWidth(piece.trimEnd()) > width) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += measureWidth(piece);
  }
  return [...lines, line];
}

export function drawLine(
  document: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
  { x, baselineY }: { x: number; baselineY: number },
): void {
  let runX = x;
  for (const run of splitIntoFontRuns(line, style.weight)) {
    const options = getOptions(run);
    selectRunFont(document, run, style)
      .fillColor(style.color)
      .text(run.text, runX, baselineY, options);
    runX += document.widthOfString(run.text, options);
  }
}

function selectRunFont(
  document: PDFKit.PDFDocument,
  { font }: FontRun,
  { size }: TextStyle,
): PDFKit.PDFDocument {
  // PDFKit accepts an open font, which its published types do not yet say.
  return document.font(font as unknown as Buffer).fontSize(size);
}

/** With `features`, PDFKit shapes a run whole, where it otherwise sets its words from left to right. */
function getOptions({ isFallback }: FontRun): PDFKit.Mixins.TextOptions {
  return { lineBreak: false, baseline: 'alphabetic', features: isFallback ? [] : undefined };
}
