import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

export type Weight = 'regular' | 'bold';
type Font = ReturnType<typeof create>;

const { resolve } = createRequire(import.meta.url);
const openFont = (file: string): Font => create(readFileSync(resolve(file)));

let fonts: Record<Weight, Font> | undefined;

/** Parsed once for each thread: parsing takes longer than all the rest of a report. */
export const reportFonts = (): Record<Weight, Font> =>
  (fonts ??= {
    regular: openFont('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
    bold: openFont('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
  });
