import type { Command } from 'commander';
import { withDatabase } from '../../infra/lab-command';
import { moveAccount } from './move-account';
import { grantOperator, listOperators, revokeOperator } from './operator-role';

const scope = (office?: string | null): string =>
  office ? `office ${office}` : 'the whole network';

export function addAccountCommands(lab: Command): void {
  const operator = lab.command('operator').description("grant and revoke the operator's role");
  operator
    .command('add <phone>')
    .description('make a number an operator')
    .option('--office <code>', 'of this office only')
    .action((phone: string, { office }: { office?: string }) =>
      withDatabase(async (db) => {
        await grantOperator({ db, now: () => new Date() }, phone, office);
        console.log(`${phone} is now an operator of ${scope(office)}.`);
      }),
    );
  operator
    .command('remove <phone>')
    .description('take the role away')
    .action((phone: string) =>
      withDatabase(async (db) => {
        await revokeOperator(db, phone);
        console.log(`${phone} is no longer an operator.`);
      }),
    );
  operator
    .command('list')
    .description('print the operators')
    .action(() =>
      withDatabase(async (db) => {
        for (const { phone, name, office } of await listOperators(db)) {
          console.log([phone, scope(office), name].join('\t'));
        }
      }),
    );

  lab
    .command('account')
    .description("help with a patient's account")
    .command('move <order-number> <phone>')
    .description('give the account that holds an order a new number, and end its sessions')
    .action((orderNumber: string, phone: string) =>
      withDatabase(async (db) => {
        await moveAccount(db, orderNumber, phone);
        console.log(`The account now signs in with ${phone}.`);
      }),
    );
}
