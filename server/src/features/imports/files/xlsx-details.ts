import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

/** What a person sees in a sheet and read-excel-file leaves out. Cells are named as in `B7`. */
export interface SheetDetails {
  /** The number format of each cell that has one, such as `000` or `0.0%`. */
  formats: Map<string, string>;
  /** Cells that show an error, or whose formula was never calculated. */
  failed: Set<string>;
  /** Such as `A2:A5`. */
  merged: string[];
}

type Attributes = Partial<Record<string, string>>;

// Those of ECMA-376's built-in formats that change a number's digits.
const BUILT_IN_FORMATS = { 2: '0.00', 4: '0.00', 9: '0%', 10: '0.00%', 39: '0.00', 40: '0.00' };

export function unpackedSize(workbook: Buffer): number {
  let bytes = 0;
  unzipSync(workbook, {
    filter({ originalSize }) {
      bytes += originalSize;
      return false;
    },
  });
  return bytes;
}

function readPart(
  workbook: Buffer,
  part: string,
  onTag: (name: string, attributes: Attributes) => void,
  onText?: () => void,
): void {
  const xml = unzipSync(workbook, { filter: ({ name }) => name === part })[part];
  if (!xml) return;
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => onTag(name.replace(/^.*:/, ''), attributes));
  if (onText) parser.on('text', onText);
  parser.write(strFromU8(xml)).close();
}

function partOfSheet(workbook: Buffer, sheet: string): string {
  let [id, target] = ['', ''];
  readPart(workbook, 'xl/workbook.xml', (tag, attributes) => {
    if (tag !== 'sheet' || attributes.name !== sheet) return;
    id = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1] ?? '';
  });
  readPart(workbook, 'xl/_rels/workbook.xml.rels', (_, { Id, Target = '' }) => {
    if (Id === id) target = Target;
  });
  return path.posix.resolve('/xl', target).slice(1);
}

function formatOfEachStyle(workbook: Buffer): (string | undefined)[] {
  const formats = new Map(Object.entries(BUILT_IN_FORMATS));
  const styles: (string | undefined)[] = [];
  let section = '';
  readPart(workbook, 'xl/styles.xml', (tag, { numFmtId = '', formatCode = '' }) => {
    if (tag.endsWith('Xfs')) section = tag;
    else if (tag === 'numFmt') formats.set(numFmtId, formatCode);
    else if (tag === 'xf' && section === 'cellXfs') styles.push(formats.get(numFmtId));
  });
  return styles;
}

export function readSheetDetails(workbook: Buffer, sheet: string): SheetDetails {
  const styles = formatOfEachStyle(workbook);
  const { formats, failed, merged }: SheetDetails = {
    formats: new Map(),
    failed: new Set(),
    merged: [],
  };
  let [cell, type, lastTag] = ['', '', ''];
  function onTag(tag: string, { r = '', t = 'n', s = '0', ref = '' }: Attributes) {
    lastTag = tag;
    if (tag === 'c') {
      [cell, type] = [r, t];
      const format = styles[Number(s)];
      if (format && type === 'n') formats.set(cell, format);
      if (type === 'e') failed.add(cell);
    } else if (tag === 'f' && type === 'n') failed.add(cell);
    else if (tag === 'mergeCell') merged.push(ref);
  }
  readPart(workbook, partOfSheet(workbook, sheet), onTag, () => {
    if (lastTag === 'v' && type === 'n') failed.delete(cell);
  });
  return { formats, failed, merged };
}
