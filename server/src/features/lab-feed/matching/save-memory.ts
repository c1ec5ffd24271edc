import { preparedQuery, type Transaction } from '../../../infra/database';
import type { Part } from '../hl7/message';
import { fillersOf } from './find-orders';
import type { Memory } from './memory';

const save = preparedQuery(
  `with fillers as (
     insert into lab_fillers (filler, order_id) select unnest(:fillers::text[]), :orderId
     on conflict do nothing)
   insert into lab_order_memory (order_id, memory) values (:orderId, :memory)
   on conflict (order_id) do update set memory = excluded.memory`,
);

export async function saveMemory(
  trx: Transaction,
  orderId: string,
  part: Part,
  memory: Memory,
): Promise<void> {
  await save(trx, { orderId, fillers: fillersOf(part), memory: JSON.stringify(memory) });
}
