import { ApiError } from '@lab/server/http/api-error';
import type { OrderRow } from '@lab/server/features/orders/order-row';
import type { Database } from '@lab/server/infra/database';
import { SAMPLE_PATIENT } from '../sample/accounts';

const TESTS = ['1016', '1017', '1060'];

/** The message of docs/lab-feed.md, for the sample order of its three tests. */
export async function sampleMessage(db: Database): Promise<string> {
  const order = await db<OrderRow>('orders')
    .whereIn('userId', db('users').select('id').where({ phone: SAMPLE_PATIENT }))
    .whereNotNull('takenAt')
    .whereRaw(
      `array(select code from order_lines join tests on tests.id = test_id
             where order_id = orders.id order by code) = ?`,
      [TESTS],
    )
    .orderBy('createdAt', 'desc')
    .first();
  if (!order?.takenAt) throw new ApiError(404, 'not_found', 'The sample order is gone');
  const { number, patientBirthDate, patientSex } = order;
  const taken = `${order.takenAt.toISOString().replace(/\D/g, '').slice(0, 12)}+0000`;
  return `MSH|^~\\&|LIS|LAB|APP|LAB|${taken}||ORU^R01|${number}|P|2.5.1||||||UNICODE UTF-8
PID|1||||||${patientBirthDate.replaceAll('-', '')}|${patientSex.toUpperCase()}
OBR|1|${number}|S-1|1016^Глюкоза|||${taken}||||||||||||||||||F
OBX|1|NM|GLU^Глюкоза||5,20|ммоль/л|4,0-6,0|N|||F
OBR|2|${number}|S-2|1017^HbA1c|||${taken}||||||||||||||||||F
OBX|1|NM|HBA1C^HbA1c||5,4|%|||||F
OBR|3|${number}|S-3|1060^АЛТ|||${taken}||||||||||||||||||F
OBX|1|NM|1742-6^ALT^LN||48|Ед/л|<33|H|||F
NTE|1||Результат проверен повторным измерением.
`;
}
