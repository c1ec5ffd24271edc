import type { Command } from 'commander';
import type { Database } from '../../infra/database';
import { ExplainedError } from '../../infra/explained-error';
import { withDatabase } from '../../infra/lab-command';
import { issueKey, listKeys, revokeKey } from './keys';

async function printMessage(db: Database, id: string): Promise<void> {
  const message = /^\d{1,18}$/.test(id)
    ? await db('labMessages').where({ id }).first<{ bytes: Buffer } | undefined>('bytes')
    : undefined;
  if (!message) throw new ExplainedError(`No message has the number ${id}.`);
  process.stdout.write(`${message.bytes.toString('latin1').replaceAll('\r', '\n')}\n`, 'latin1');
}

export function addLabFeedCommands(lab: Command): void {
  const feed = lab.command('feed').description("the feed from the laboratory's own system");
  feed
    .command('show <number>')
    .description('print a stored message, in its own character set')
    .action((id: string) => withDatabase((db) => printMessage(db, id)));

  const key = feed.command('key').description('keys for POST /lab-feed');
  key
    .command('issue <name>')
    .description('print a new key. It is not shown again')
    .action((name: string) =>
      withDatabase(async (db) => console.log(await issueKey({ db, now: () => new Date() }, name))),
    );
  key
    .command('revoke <name>')
    .description('end a key at once')
    .action((name: string) =>
      withDatabase(async (db) => {
        await revokeKey(db, name);
        console.log(`The key ${name} no longer works.`);
      }),
    );
  key
    .command('list')
    .description("print the keys' names")
    .action(() =>
      withDatabase(async (db) => {
        for (const { name, createdAt } of await listKeys(db)) {
          console.log(`${name}\t${createdAt.toISOString()}`);
        }
      }),
    );
}
