import { createRequire } from 'node:module';

import { type Font, type GlyphRun, openSync } from 'fontkit';
import { LRUCache } from 'lru-cache';

import { getItem } from '../arrays.js';

export type FontWeight = 'regular' | 'bold';

/** A part of a text that one font can print. */
export interface FontRun {
  text: string;
  font: Font;
  isFallback: boolean;
}

const BRAND_FONT_FILES: Record<FontWeight, string> = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

/** Inter has Latin, Greek and Cyrillic. DejaVu adds Arabic and Hebrew, and Unifont the rest. */
const FALLBACK_FONT_FILES = [
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
];

const MAX_CACHED_RUN_COUNT = 5000;
/** A date, an amount or a reference. These rarely recur and need no kerning, so their characters are cached. */
const NUMBER_PATTERN = /^[A-Z-]*\d[\d\s/.,€]*$/;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

const require = createRequire(import.meta.url);
const fontsByFile = new Map<string, Font>();

/** Splits a line of text by the first font that has each character. */
export function splitIntoFontRuns(line: string, weight: FontWeight): FontRun[] {
  const brandFont = loadFont(BRAND_FONT_FILES[weight]);
  const runs: FontRun[] = [];
  for (const character of line.replace(INVISIBLE_PATTERN, '')) {
    const font = selectFont(character.codePointAt(0) ?? 0, brandFont);
    const lastRun = runs.at(-1);
    const runBeforeSpace = lastRun?.text === ' ' ? runs.at(-2) : undefined;
    if (lastRun?.font === font) {
      lastRun.text += character;
    } else if (runBeforeSpace?.font === font) {
      // The words of a right-to-left name are ordered correctly only within one run.
      runs.pop();
      runBeforeSpace.text += ` ${character}`;
    } else {
      runs.push({ text: character, font, isFallback: font !== brandFont });
    }
  }
  return runs;
}

function selectFont(codePoint: number, brandFont: Font): Font {
  if (brandFont.hasGlyphForCodePoint(codePoint)) {
    return brandFont;
  }
  const file = FALLBACK_FONT_FILES.find((name) => loadFont(name).hasGlyphForCodePoint(codePoint));
  return file ? loadFont(file) : brandFont;
}

/** Opens each font at its first use: most documents need no fallback. */
function loadFont(file: string): Font {
  const font = fontsByFile.get(file) ?? openFont(file);
  fontsByFile.set(file, font);
  return font;
}

/**
 * Shaping is half of an invoice's cost, and most words recur, but PDFKit keeps them for one document
 * only. Contextual alternates are off, because they double the time to shape a word in Inter.
 */
function openFont(file: string): Font {
  const font = openSync(require.resolve(file)) as Font;
  const layOutText = font.layout.bind(font);
  const runsByText = new LRUCache<string, GlyphRun>({
    max: MAX_CACHED_RUN_COUNT,
    memoMethod: (text) => layOutText(text, { calt: false }),
  });
  font.layout = (text) => {
    const parts = NUMBER_PATTERN.test(text) ? [...text] : [text];
    return joinRuns(parts.map((part) => runsByText.memo(part)));
  };
  return font;
}

/** Copies the positions, because PDFKit scales them in place. */
function joinRuns(runs: GlyphRun[]): GlyphRun {
  const joinedRun = Object.create(getItem(runs, 0)) as GlyphRun;
  joinedRun.glyphs = runs.flatMap((run) => run.glyphs);
  joinedRun.positions = runs.flatMap((run) => run.positions.map((position) => ({ ...position })));
  return joinedRun;
}
