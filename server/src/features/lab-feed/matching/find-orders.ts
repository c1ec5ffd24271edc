import type { Sex } from '@lab/core/api/fields';
import { readOrderNumber } from '@lab/core/rules/order-number';
import { comparePatients } from '@lab/core/rules/waiting-result';
import { preparedQuery, type Transaction } from '../../../infra/database';
import { digestOf } from '../../../infra/digest';
import type { Part, Request } from '../hl7/message';
import { withdrawalsOf } from '../hl7/row-status';

interface Candidate {
  id: string;
  number: string;
  sex: Sex;
  birthDate: string;
  fillers: string[];
}

interface Addressed {
  orderId: string | null;
  part: Part;
}

export const numbersOf = ({ placers }: Request): string[] =>
  placers.flatMap((placer) => readOrderNumber(placer) ?? []);

export const fillersOf = ({ sender, requests }: Part): string[] =>
  requests.flatMap(({ filler }) => (filler ? digestOf([sender, filler]) : []));

const placersOf = ({ placers }: Request): string[] =>
  placers.map((placer) => readOrderNumber(placer) ?? digestOf(placer));

/** What ties messages to orders and to each other. A digest is short enough for any index. */
export const referencesOf = (parts: Part[]): string[] => [
  ...new Set(parts.flatMap((part) => [...part.requests.flatMap(placersOf), ...fillersOf(part)])),
];

const assignmentsOf = ({ sender, requests }: Part): string[] =>
  requests.flatMap(({ placers, filler, code }) =>
    filler || placers.length > 0 ? digestOf([sender, placers, filler, code]) : [],
  );

/** Lets a later withdrawal follow results that an operator has moved to this order. */
export async function noteAssignment(trx: Transaction, part: Part, orderId: string): Promise<void> {
  const rows = assignmentsOf(part).map((filler) => ({ filler, orderId }));
  if (rows.length > 0) await trx('labFillers').insert(rows).onConflict().ignore();
}

// Always locked in one order, so two messages can't hold each other up.
const lockCandidates = preparedQuery<Candidate>(
  `select id, number, patient_sex as sex, patient_birth_date as birth_date,
     array(select filler from lab_fillers where order_id = id and filler = any (:refs)) as fillers
   from orders
   where id = any (array(
     select id from orders where number = any (:refs)
     union select order_id from lab_fillers where filler = any (:refs)))
   order by id for no key update`,
);

/** More than one order means that the request is ambiguous. */
function ordersNamed(candidates: Candidate[], alone: Part): Candidate[] {
  const refs = referencesOf([alone]);
  const numbered = candidates.filter(({ number }) => refs.includes(number));
  if (numbered.length > 0) return numbered;
  const filled = candidates.filter(({ fillers }) => fillers.some((each) => refs.includes(each)));
  // Labs use a filler number again for other patients.
  const theirs = filled.filter((order) => comparePatients(alone.patient, order) === 'same');
  return theirs.length > 0 ? theirs : filled;
}

/** Splits a message by order, and locks those orders. */
export async function findOrders(trx: Transaction, parts: Part[]): Promise<Addressed[]> {
  const withdrawals = parts.flatMap((part) =>
    part.requests.flatMap(withdrawalsOf).map((request) => ({ ...part, requests: [request] })),
  );
  const refs = [...referencesOf(parts), ...withdrawals.flatMap(assignmentsOf)];
  const candidates = await lockCandidates(trx, { refs });
  const addressed = parts.flatMap((part) => {
    const groups = new Map<string, Addressed>();
    let before: Addressed | undefined;
    for (const request of part.requests) {
      const orders = ordersNamed(candidates, { ...part, requests: [request] });
      if (before && orders.length === 0 && request.placers.length === 0) {
        before.part.requests.push({ ...request, reflex: true });
        continue;
      }
      const orderId = (orders.length === 1 && orders[0]?.id) || null;
      const key = orderId ?? `unknown ${request.placers.join() || request.filler}`;
      before = groups.get(key) ?? { orderId, part: { ...part, requests: [] } };
      before.part.requests.push(request);
      groups.set(key, before);
    }
    return [...groups.values()];
  });
  const others = candidates.filter(({ id }) => addressed.every(({ orderId }) => orderId !== id));
  const followed = withdrawals.flatMap((part) => {
    const [assignment = ''] = assignmentsOf(part);
    return others.flatMap(({ id, fillers }) =>
      fillers.includes(assignment) ? { orderId: id, part } : [],
    );
  });
  return [...followed, ...addressed];
}
