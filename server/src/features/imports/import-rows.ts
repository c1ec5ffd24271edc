import type { Database } from '../../infra/database';
import { announceImport } from '../../infra/import-cache';
import type { Sheet, SheetLine } from './files/sheet';
import { counted, createFindings, refusal } from './findings';
import type { Counts } from './kinds/kind';
import { kindNamed, type KindName } from './kinds/kinds';
import { loadKnownCodes } from './known-codes';
import { readRows } from './read-rows';

export interface ImportOptions {
  dryRun?: boolean;
  /** Lets a file of analytes or ranges remove the stored rows that it leaves out. */
  replace?: boolean;
}

export interface ImportSummary extends Counts {
  removed: number;
  notes: string[];
}

const MAX_ROWS_IN_MEMORY = 200_000;
const LINES_PER_BATCH = 1000;

/** Imports the whole sheet, or throws an ExplainedError that lists what is wrong with it. */
export function importSheet(
  db: Database,
  name: KindName,
  sheet: Sheet,
  { dryRun, replace }: ImportOptions = {},
): Promise<ImportSummary> {
  const kind = kindNamed(name);
  const { columns, maxRows = MAX_ROWS_IN_MEMORY } = kind;
  const findings = createFindings();
  const { notes } = findings;
  notes.push(...(sheet.notes ?? []));
  return db.transaction(async (trx) => {
    // So that no other import changes what this one has checked.
    await trx('importVersions').where({ subject: 'network' }).forUpdate();
    const context = { codes: await loadKnownCodes(trx), decimalComma: sheet.decimalComma };
    const batches = readRows<object>(sheet, { columns, maxRows, context, findings });
    const plan = await kind.plan({ trx, batches, columns, context, findings });
    findings.stopIfWrong();

    const { added, changed, unchanged, removals = [] } = plan;
    const removed = removals.length;
    if (removed > 0) {
      notes.push(
        [`The file leaves out ${counted(removed, 'stored row')}:`, ...removals].join('\n  '),
      );
      if (!replace) throw refusal(...notes, 'Add them to the file, or remove them with --replace.');
    }
    if (!dryRun && added + changed + removed > 0) {
      await plan.save();
      await announceImport(trx, 'network');
    }
    return { added, changed, removed, unchanged, notes };
  });
}

/** Imports rows of text cells, the header first, as if a file held them. */
export function importRows(
  db: Database,
  name: KindName,
  rows: Iterable<readonly string[]> | AsyncIterable<readonly string[]>,
  options?: ImportOptions,
): Promise<ImportSummary> {
  async function* batches() {
    const batch: SheetLine[] = [];
    let line = 0;
    for await (const cells of rows) {
      if (batch.push({ line: ++line, cells }) === LINES_PER_BATCH) yield batch.splice(0);
    }
    yield batch;
  }
  return importSheet(db, name, { batches: batches(), decimalComma: true }, options);
}
