import type { Locale, Sex } from '@lab/core/api/fields';
import { preparedQuery, type Transaction } from '../../../infra/database';
import type { OrderRow } from '../../orders/order-row';
import type { Part } from '../hl7/message';
import type { Memory } from './memory';

export interface FedTest {
  id: string;
  code: string;
  sensitive: boolean;
  specimen: string | null;
  analyteIds: string[];
  hasResults: boolean;
}

export interface KnownAnalyte {
  id: string;
  code: string;
  loinc: string | null;
  /** Each spelling of its unit. */
  units: string[];
  /** Of each test that measures it. */
  specimens: FedTest['specimen'][];
  ordered: boolean;
  /** Only sensitive tests measure it. */
  sensitive: boolean;
}

export interface FedOrder extends Pick<OrderRow, 'id' | 'status' | 'takenAt'> {
  sex: Sex;
  birthDate: string;
  timezone: string;
  locale: Locale;
  tests: FedTest[];
  /** Those of the order, and those that the message's codes may name. */
  analytes: KnownAnalyte[];
  memory: Memory;
}

const find = preparedQuery<FedOrder>(
  `with ordered as (select unnest(analyte_ids) as id from order_lines where order_id = :orderId)
   select id, status, taken_at, patient_sex as sex, patient_birth_date as birth_date,
     (select timezone from cities where id = orders.city_id),
     coalesce((select locale from users where id = orders.user_id), 'ru') as locale,
     to_json(array(
       select json_build_object(
         'id', id::text, 'code', code, 'sensitive', sensitive, 'specimen', specimen,
         'analyteIds', analyte_ids::text[],
         'hasResults', exists (
           select from results where order_id = orders.id and test_id = tests.id))
       from order_lines join tests on tests.id = test_id
       where order_id = orders.id order by position)) as tests,
     to_json(array(
       select json_build_object(
         'id', id::text, 'code', code, 'loinc', loinc, 'ordered', id in (table ordered),
         'units', array_remove(unit_aliases || unit || unit_en, null),
         'sensitive', coalesce(sensitive, false), 'specimens', coalesce(specimens, '{}'))
       from analytes, lateral (
         select bool_and(sensitive) as sensitive, array_agg(distinct specimen) as specimens
         from test_analytes join tests on tests.id = test_id where analyte_id = analytes.id) measuring
       where id = any (array(table ordered)) or code = any (:codes) or loinc = any (:codes)
     )) as analytes,
     coalesce(
       (select memory from lab_order_memory where order_id = orders.id),
       '{"places": [], "statements": [], "notes": [], "pending": [], "finished": []}') as memory
   from orders where id = :orderId`,
);

/** The caller holds the order's lock. */
export async function readFedOrder(
  trx: Transaction,
  orderId: string,
  part: Part,
): Promise<FedOrder> {
  const coded = part.requests.flatMap((request) => [request, ...request.rows]);
  const codes = coded.flatMap((each) => each.codes.map(({ code }) => code));
  const [order] = (await find(trx, { orderId, codes })) as [FedOrder];
  return order;
}
