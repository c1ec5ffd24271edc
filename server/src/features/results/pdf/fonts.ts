import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

export type Weight = 'regular' | 'bold';
export type Fonts = Record<Weight, Font | string>;

const REMEMBERED_LETTERS = 20_000;

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES = {
  regular: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};

/** pdfkit scales the positions in place, and is much slower at it on a copy made by spreading. */
const copyOf = (run: GlyphRun): GlyphRun =>
  Object.assign(Object.create(Reflect.getPrototypeOf(run)) as GlyphRun, run, {
    positions: run.positions.map(({ xAdvance, yAdvance, xOffset, yOffset }) => ({
      xAdvance,
      yAdvance,
      xOffset,
      yOffset,
    })),
  });

/** Shaping words is a third of a report's work, and most of them are in every report. */
function openFont(file: string): Font {
  const font = create(readFileSync(file)) as Font;
  const shape = font.layout.bind(font);
  const shaped = new LRUCache<string, GlyphRun>({
    maxSize: REMEMBERED_LETTERS,
    sizeCalculation: (_run, word) => word.length + 1,
    memoMethod: (word) => shape(word),
  });
  // Reports ask for no OpenType features.
  font.layout = (word: string) => copyOf(shaped.memo(word));
  return font;
}

let fonts: Fonts | undefined;

/** Parsed once for each thread: parsing takes longer than all the rest of a report. */
export const reportFonts = (): Fonts =>
  (fonts ??= { regular: openFont(FONT_FILES.regular), bold: openFont(FONT_FILES.bold) });
