import { LRUCache } from 'lru-cache';
import PDFDocument from 'pdfkit';
import type { Fonts, Weight } from './fonts';

export const LEFT = 36;
export const WIDTH = 523;
const TOP = 34;
const BOTTOM = 812;
const LEADING = 1.36;
const SMALLEST_SIZE = 7;

export interface Style {
  size: number;
  weight?: Weight;
  muted?: boolean;
  boxed?: boolean;
}

export type Paragraph = [text: string | null | undefined | false, style: Style];

export interface Cell {
  x: number;
  width: number;
  alignRight?: boolean;
  paragraphs: Paragraph[];
}

interface Line extends Style {
  text: string;
  x: number;
  width: number;
}

/** Cells that stand side by side, each broken into lines. */
export type Band = Line[][];

export const fullWidth = (...paragraphs: Paragraph[]): Cell => ({
  x: LEFT,
  width: WIDTH,
  paragraphs,
});

const lineHeight = ({ size, boxed }: Style): number => size * LEADING + (boxed ? 3 : 0);

/** How far a cell's first line is lowered to share the baseline of the band's largest. */
const baselineShift = (band: Band, [first]: Line[]): number =>
  first ? Math.max(...band.map(([line]) => line?.size ?? 0)) - first.size : 0;

export const heightOf = (band: Band): number =>
  Math.max(
    0,
    ...band.map((lines) =>
      lines.reduce((sum, line) => sum + lineHeight(line), baselineShift(band, lines)),
    ),
  );

/** Names, units and ranges come again in report after report. */
const brokenTexts = new LRUCache<string, Omit<Line, 'x'>[]>({
  maxSize: 200_000,
  sizeCalculation: (_lines, key) => key.length,
});

/** A4 pages filled from the top. It breaks lines itself, so that a row is measured only once. */
export class Sheet {
  readonly doc: PDFKit.PDFDocument;
  y = TOP;
  bottom = BOTTOM;
  /** Draws what every further page begins with. */
  onNewPage?: () => void;

  constructor(fonts: Fonts, options: PDFKit.PDFDocumentOptions) {
    this.doc = new PDFDocument({ ...options, size: 'A4', margin: 0, bufferPages: true, font: '' });
    for (const [weight, font] of Object.entries(fonts)) {
      // pdfkit takes a parsed font, though its types don't say so.
      this.doc.registerFont(weight, font as never);
    }
  }

  layOut(cells: Cell[]): Band {
    return cells.map(({ x, width, alignRight, paragraphs }) =>
      paragraphs.flatMap(([text, style]) =>
        (text ? this.linesOf(text, style, width) : []).map((line) => ({
          ...line,
          x: alignRight ? x + width - line.width : x,
        })),
      ),
    );
  }

  /** Starts a new page unless `height` fits on this one. A long text just flows on. */
  keepTogether(height: number): void {
    if (this.y + Math.min(height, (this.bottom - TOP) / 4) > this.bottom) this.newPage();
  }

  write(...cells: Cell[]): void {
    this.draw(this.layOut(cells));
  }

  draw(band: Band): void {
    const top = this.y;
    const rest = band.map((lines) => {
      let y = top + baselineShift(band, lines);
      let drawn = 0;
      for (const line of lines) {
        if (y + line.size > this.bottom) break;
        this.drawLine(line, y + line.size);
        y += lineHeight(line);
        drawn += 1;
      }
      this.y = Math.max(this.y, y);
      return lines.slice(drawn);
    });
    if (rest.every((lines) => lines.length === 0)) return;
    this.newPage();
    this.y += 5;
    this.draw(rest);
  }

  rule(thickness: number, colour = 'black'): void {
    this.doc.moveTo(LEFT, this.y).lineTo(LEFT + WIDTH, this.y);
    this.doc.lineWidth(thickness).stroke(colour);
  }

  private newPage(): void {
    this.doc.addPage();
    this.y = TOP;
    this.onNewPage?.();
  }

  private drawLine({ text, x, width, size, weight, muted, boxed }: Line, baseline: number): void {
    const { doc } = this;
    doc.font(weight ?? 'regular', size);
    if (muted) doc.fillColor('#444444');
    doc.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
    if (muted) doc.fillColor('black');
    if (!boxed) return;
    doc.roundedRect(x - 4, baseline - size - 2, width + 8, size + 7, 4);
    doc.lineWidth(0.8).stroke('black');
  }

  private linesOf(text: string, style: Style, room: number): Omit<Line, 'x'>[] {
    const key = JSON.stringify([text, style, room]);
    const lines = brokenTexts.get(key) ?? this.breakLines(text, style, room);
    brokenTexts.set(key, lines);
    return lines;
  }

  private breakLines(text: string, style: Style, room: number): Omit<Line, 'x'>[] {
    const { doc } = this;
    const widthOf = (part: string): number => doc.widthOfString(part.trimEnd());
    const lines = text
      .normalize()
      .replaceAll('\t', ' ')
      .split(/\r\n?|\n/);
    doc.font(style.weight ?? 'regular', style.size);
    const whole = lines.map((line) => ({ ...style, text: line, width: widthOf(line) }));
    if (whole.every(({ width }) => width <= room)) return whole;

    // Smaller type is better than a word or a number cut in two.
    const words = lines.map((line) => line.split(/(?<=[ –/]|\p{L}-)/u));
    const widest = words.flat().reduce((most, word) => Math.max(most, widthOf(word)), room);
    const size = Math.max(SMALLEST_SIZE, Math.floor((style.size * room * 10) / widest) / 10);
    doc.fontSize(size);
    const broken: string[] = [];
    for (const parts of words) {
      let line = '';
      for (const part of parts.flatMap((word) => (widthOf(word) > room ? [...word] : word))) {
        if (line && widthOf(line + part) > room) {
          broken.push(line);
          line = '';
        }
        line += part;
      }
      broken.push(line);
    }
    return broken.map((line) => ({ ...style, size, text: line.trimEnd(), width: widthOf(line) }));
  }
}
