import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

const folder = process.env.OUTSIDE_DATA_DIR;

/** For tests on public data sets that are not part of the project. */
export const describeWithOutsideData = folder ? describe : describe.skip;

export const outsideFile = (name) => path.resolve(folder, name);

export const outsideRows = (name) =>
  Papa.parse(readFileSync(outsideFile(name), 'utf8'), { header: true, skipEmptyLines: true }).data;
