import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../infra/database';
import { readCsv } from './files/read-csv';
import { readXlsx } from './files/read-xlsx';
import { refusal } from './findings';
import { hasWholeHeader, mostColumnsNamed } from './header';
import { importSheet, type ImportOptions, type ImportSummary } from './import-rows';
import { kindNamed, type KindName } from './kinds/kinds';

export interface FileOptions extends ImportOptions {
  encoding?: string;
  sheet?: string;
  /** Is told what share of the file has been read, from 0 to 1. */
  onProgress?: (share: number) => void;
}

const MAX_MEGABYTES = { csv: 1000, xlsx: 20 };

async function sizeOf(file: string): Promise<number> {
  const stats = await access(file, constants.R_OK).then(
    () => stat(file),
    ({ code }: NodeJS.ErrnoException) => {
      throw refusal(
        code === 'ENOENT' ? `There is no file ${file}.` : `Can't read ${file}: ${code}.`,
      );
    },
  );
  if (stats.isDirectory()) throw refusal(`${file} is a folder. Name a file in it.`);
  return stats.size;
}

export async function importFile(
  db: Database,
  name: KindName,
  file: string,
  options: FileOptions = {},
): Promise<ImportSummary> {
  const size = await sizeOf(file);
  const extension = path.extname(file).toLowerCase();
  if (['.xls', '.xlsb', '.ods', '.numbers'].includes(extension)) {
    throw refusal(`${extension} files can't be imported. Save it as .xlsx or as CSV.`);
  }
  const format = ['.xlsx', '.xlsm'].includes(extension) ? 'xlsx' : 'csv';
  if (size > MAX_MEGABYTES[format] * 1e6) {
    const limits = `${MAX_MEGABYTES.xlsx} MB as .xlsx and ${MAX_MEGABYTES.csv} MB as CSV`;
    throw refusal(`The file is too large: one may hold ${limits}. Split it into several.`);
  }

  const { columns } = kindNamed(name);
  const { encoding, onProgress } = options;
  if (format === 'xlsx') {
    const sheet = await readXlsx(file, (rows) => hasWholeHeader(rows, columns), options.sheet);
    onProgress?.(1);
    return importSheet(db, name, sheet, options);
  }
  const sheet = await readCsv(file, (rows) => mostColumnsNamed(rows, columns), {
    encoding,
    onProgress: (bytes) => onProgress?.(Math.min(1, bytes / size)),
  });
  return importSheet(db, name, sheet, options);
}
