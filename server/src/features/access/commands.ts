import type { Command } from 'commander';
import { withDatabase } from '../../infra/lab-command';
import { printAuditLog, type Filters } from './print-audit-log';

export function addAuditCommand(lab: Command): void {
  lab
    .command('audit')
    .description('print what operators read and changed, oldest first')
    .option('--order <number>', 'for this order')
    .option('--operator <phone>', 'by this operator; a deleted account goes by its id')
    .option('--since <date>', 'from this day on, in UTC')
    .action((filters: Filters) => withDatabase((db) => printAuditLog(db, filters)));
}
