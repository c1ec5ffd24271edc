import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

export type Weight = 'regular' | 'bold';
type Font = ReturnType<typeof create>;
export type Fonts = Record<Weight, Font | string>;

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES = {
  regular: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};

const openFont = (file: string): Font => create(readFileSync(file));

let fonts: Fonts | undefined;

/** Parsed once for each thread: parsing takes longer than all the rest of a report. */
export const reportFonts = (): Fonts =>
  (fonts ??= { regular: openFont(FONT_FILES.regular), bold: openFont(FONT_FILES.bold) });
