import { Command } from 'commander';
import { addAuditCommand } from './features/access/commands';
import { addAccountCommands } from './features/account/commands';
import { addImportCommands } from './features/imports/commands';
import { addLabFeedCommands } from './features/lab-feed/commands';
import { addExtractCommands, addRoadsCommand } from './features/routing/commands';
import { exitWith } from './infra/explained-error';
import { withDatabase } from './infra/lab-command';
import { migrate } from './infra/migrate';

// npm runs scripts from the project's root; a file's name is relative to where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');

const lab = new Command('npm run lab --').description(
  "The lab's command line. Needs DATABASE_URL.",
);

lab
  .command('migrate')
  .description('bring the database up to date')
  .action(() =>
    withDatabase(
      async (db, url) => {
        for (const name of await migrate(db, url)) console.log(`Applied ${name}`);
        console.log('The database is up to date.');
      },
      { migrated: false },
    ),
  );

const importing = lab.command('import').description("load one of the lab's files");
addImportCommands(lab, importing);
addRoadsCommand(importing);
addExtractCommands(lab);
addAccountCommands(lab);
addAuditCommand(lab);
addLabFeedCommands(lab);

await lab.parseAsync().catch(exitWith);
