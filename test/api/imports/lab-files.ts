import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportCsv } from '@lab/server/features/imports/export-csv';
import { importFile } from '@lab/server/features/imports/import-file';
import { KIND_NAMES } from '@lab/server/features/imports/kinds/kinds';
import { connectDatabase } from '@lab/server/infra/database';
import writeWorkbook from 'write-excel-file/universal';
import { createDatabase } from '../../support/database';

const TABLES =
  'prices promotion_tests promotions offices reference_ranges test_analytes analytes tests cities';

export const exampleFile = (kind) => path.join(__dirname, `../../../docs/examples/${kind}.csv`);

/** The bytes of a workbook. A cell is a value, or an object of write-excel-file. */
export async function workbook(sheets) {
  const tables = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return Buffer.from(await (await writeWorkbook(tables).toBlob()).arrayBuffer());
}

/** A database with no server, which holds the documented example lab at the start of each test. */
export function useLabFiles() {
  let folder;
  const files = {
    async write(content, name = 'file.csv') {
      await writeFile(path.join(folder, name), content);
      return path.join(folder, name);
    },
    import: async (kind, content, { name, ...options } = {}) =>
      importFile(files.db, kind, await files.write(content, name), options),
    importXlsx: async (kind, sheets, options) =>
      files.import(kind, await workbook(sheets), { name: 'file.xlsx', ...options }),
    async export(kind, options) {
      let csv = '';
      for await (const piece of exportCsv(files.db, kind, options)) csv += piece;
      return csv;
    },
    /** Leaves only the examples of these kinds. */
    async reset(kinds = KIND_NAMES) {
      await files.db.raw(TABLES.replace(/\w+/g, 'delete from $&;'));
      for (const kind of kinds) await importFile(files.db, kind, exampleFile(kind));
    },
  };
  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'lab-files-'));
    files.databaseUrl = await createDatabase();
    files.db = await connectDatabase(files.databaseUrl, 2);
  });
  beforeEach(() => files.reset());
  afterAll(() => Promise.all([files.db.destroy(), rm(folder, { recursive: true })]));
  return files;
}
