import { pipeline } from 'node:stream/promises';
import progress from 'cli-progress';
import { Argument, type Command } from 'commander';
import type { Database } from '../../infra/database';
import { withDatabase } from '../../infra/lab-command';
import { exportCsv } from './export-csv';
import { importFile, type FileOptions } from './import-file';
import type { ImportSummary } from './import-rows';
import { KIND_NAMES, type KindName } from './kinds/kinds';

const QUIET_MS = 2000;

async function importWithProgress(
  db: Database,
  kind: KindName,
  file: string,
  options: FileOptions,
): Promise<ImportSummary> {
  const bar = new progress.SingleBar({
    format: '{step} [{bar}] {percentage}% read, {duration_formatted}',
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  let read = 0;
  const step = () => ({ step: read < 1 ? 'Reading' : 'Checking and saving' });
  const timer = setTimeout(() => bar.start(1, read, step()), QUIET_MS);
  function onProgress(share: number) {
    read = share;
    if (bar.isActive) bar.update(read, step());
  }
  try {
    return await importFile(db, kind, file, { ...options, onProgress });
  } finally {
    clearTimeout(timer);
    bar.stop();
  }
}

export function addImportCommands(lab: Command, importing: Command): void {
  importing.showHelpAfterError();
  for (const kind of KIND_NAMES) {
    importing
      .command(`${kind} <file>`)
      .description(`add and update ${kind} from CSV or XLSX`)
      .option('--dry-run', 'check the file and count the changes, but save nothing')
      .option('--replace', 'remove the stored analytes or ranges that the file leaves out')
      .option('--encoding <name>', 'of a CSV file that is not UTF-8, such as windows-1251')
      .option('--sheet <name>', 'of a workbook with several')
      .action((file: string, options: FileOptions) =>
        withDatabase(async (db) => {
          const { notes, added, changed, removed, unchanged } = await importWithProgress(
            db,
            kind,
            file,
            options,
          );
          for (const note of notes) console.log(note);
          console.log(
            `${kind}: ${added} added, ${changed} changed, ${removed} removed, ${unchanged} unchanged.`,
          );
          if (options.dryRun) console.log('This was a dry run: nothing was saved.');
        }),
      );
  }

  lab
    .command('export')
    .description('print CSV that import takes back unchanged')
    .addArgument(new Argument('<kind>').choices(KIND_NAMES))
    .option('--excel', 'with semicolons and decimal commas, for Excel with Russian settings')
    .action((kind: KindName, options: { excel?: boolean }) =>
      withDatabase((db) =>
        pipeline(exportCsv(db, kind, options), process.stdout).catch(
          (error: NodeJS.ErrnoException) => {
            // The reader, such as `head`, has all that it wants.
            if (error.code !== 'EPIPE') throw error;
          },
        ),
      ),
    );
}
