import { SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import type { Database } from '../../infra/database';
import { ExplainedError } from '../../infra/explained-error';
import { withDatabase } from '../../infra/lab-command';
import { importRoads, removeRoads, type Progress } from './import-roads';
import { extractNames } from './stored-extracts';

async function importWithProgress(db: Database, file: string): Promise<void> {
  const bar = new SingleBar({ format: '{bar} {percentage}% {step}', noTTYOutput: true });
  const progress: Progress = (step, done) =>
    bar.isActive ? bar.update(done, { step }) : bar.start(1, done, { step });
  try {
    const imported = await importRoads(db, file, progress).finally(() => bar.stop());
    const { name, roads, joinedWith } = imported;
    console.log(`Imported ${name}. Roads and paths: ${roads.toLocaleString('en')}.`);
    if (joinedWith.length > 0) console.log(`Joined with ${joinedWith.join(', ')}.`);
  } catch (cause) {
    if (!(cause instanceof ExplainedError)) throw cause;
    throw new ExplainedError(`${file}: ${cause.message} Nothing was changed.`, { cause });
  }
}

export function addRoadsCommand(importing: Command): void {
  importing
    .command('roads <file>')
    .description('an OpenStreetMap extract (.osm.pbf); replaces an earlier file of that name')
    .action((file: string) => withDatabase((db) => importWithProgress(db, file)));
}

export function addExtractCommands(lab: Command): void {
  const roads = lab.command('roads').description('see and remove imported road extracts');
  roads
    .command('list')
    .description('print the names of the imported extracts')
    .action(() =>
      withDatabase(async (db) => {
        console.log((await extractNames(db)).join('\n') || 'No roads are imported.');
      }),
    );
  roads
    .command('remove <name>')
    .description("remove an extract's roads")
    .action((name: string) =>
      withDatabase(async (db) => {
        await removeRoads(db, name);
        console.log(`Removed ${name}.`);
      }),
    );
}
