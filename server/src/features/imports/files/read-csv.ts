import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { TextDecoder } from 'node:util';
import Papa from 'papaparse';
import { refusal } from '../findings';
import { MAX_HEADER_LINE } from '../header';
import type { Sheet, SheetLine } from './sheet';

interface CsvOptions {
  encoding?: string;
  onProgress?: (bytesRead: number) => void;
}

const SEPARATORS = [',', ';', '\t'];
const MAX_ROW_CHARACTERS = 1_000_000;
const BROKEN_QUOTES =
  'its quotes are broken; a cell that starts with " must end with ", and a " inside it is doubled';

function decoderOf(encoding: string): (bytes?: Buffer) => string {
  let decoder: TextDecoder;
  try {
    decoder = new TextDecoder(encoding, { fatal: true });
  } catch {
    throw refusal(
      `--encoding ${encoding} is unknown. Try windows-1251, utf-16le, koi8-r or ibm866.`,
    );
  }
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw notText(encoding);
    }
  };
}

const notText = (encoding: string): Error =>
  refusal(
    `The file is not ${encoding} text. Save it as "CSV UTF-8" or as .xlsx, or name its encoding:`,
    '--encoding windows-1251 for a Russian Excel\'s "CSV", --encoding utf-16le for "Unicode text".',
  );

/** The file's text in pieces, with \n for every line ending. */
async function* textOf(
  file: string,
  { encoding = 'UTF-8', onProgress }: CsvOptions,
): AsyncGenerator<string, void> {
  const decode = decoderOf(encoding);
  const stream = createReadStream(file);
  let afterReturn = false;
  for await (const bytes of stream as AsyncIterable<Buffer>) {
    const text = decode(bytes);
    if (text.includes('\0')) throw notText(encoding);
    yield text.slice(afterReturn && text.startsWith('\n') ? 1 : 0).replace(/\r\n?/g, '\n');
    afterReturn = text.endsWith('\r');
    onProgress?.(stream.bytesRead);
  }
  yield decode();
}

function lineBreaksIn(cells: string[]): number {
  let breaks = 0;
  for (const cell of cells) if (cell.includes('\n')) breaks += cell.split('\n').length - 1;
  return breaks;
}

async function* batchesOf(
  pieces: AsyncIterable<string>,
  delimiter: string,
): AsyncGenerator<SheetLine[]> {
  const text = Readable.from(pieces, { highWaterMark: 1 });
  const batches = new Readable({ objectMode: true, highWaterMark: 2, read: () => text.resume() });
  let [characters, nextLine, sheetRow] = [0, 1, 0];
  text.on('data', (piece: string) => (characters += piece.length));
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    chunk({ data, errors, meta }) {
      const broken = new Set(errors.map(({ row }) => row));
      const batch = data.map((cells, index): SheetLine => {
        const line = nextLine;
        nextLine += 1 + lineBreaksIn(cells);
        return {
          line,
          sheetRow: ++sheetRow,
          cells,
          damage: broken.has(index) ? BROKEN_QUOTES : undefined,
        };
      });
      if (characters - meta.cursor > MAX_ROW_CHARACTERS) {
        const cause = `the row is longer than ${MAX_ROW_CHARACTERS} characters, or ${BROKEN_QUOTES}`;
        batches.destroy(refusal(`line ${nextLine}: ${cause}`));
      } else if (!batches.push(batch)) text.pause();
    },
    complete: () => batches.push(null),
    error: (error) => batches.destroy(error),
  });
  try {
    yield* batches as AsyncIterable<SheetLine[]>;
  } finally {
    text.destroy();
  }
}

export async function readCsv(
  file: string,
  columnsFound: (rows: string[][]) => number,
  options: CsvOptions,
): Promise<Sheet> {
  const rest = textOf(file, options);
  const start = (await rest.next()).value ?? '';
  // Papa's own guess counts cells, so a title or decimal commas mislead it. The header can't.
  const scores = SEPARATORS.map((delimiter) =>
    columnsFound(
      Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: MAX_HEADER_LINE }).data,
    ),
  );
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
  async function* pieces() {
    yield start;
    yield* rest;
  }
  return { batches: batchesOf(pieces(), separator), decimalComma: separator !== ',' };
}
