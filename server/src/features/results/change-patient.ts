import type { Identity } from '@lab/core/api/account';
import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import type { Order } from '@lab/core/api/orders';
import type * as api from '@lab/core/api/results-entry';
import { dateIn } from '@lab/core/rules/calendar';
import { ApiError } from '../../http/api-error';
import type { Database } from '../../infra/database';
import type { DbAndClock, InTransaction } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder, openOrder, visibleOrders } from '../access/order-access';
import { checkBirthDate } from '../account/check-birth-date';
import { addDependant } from '../account/dependants';
import { readUser } from '../account/read-user';
import { patientColumns, type OrderRow } from '../orders/order-row';
import { readOrder } from '../orders/read-orders';
import { queuePush } from '../push/deliver-push';
import { publish } from './publish';

type People = ResponseOf<typeof api.listOrderPeople>;
type Move = InputOf<typeof api.moveToPerson>['body'];
type Patient = Identity & { dependantId: string | null };

async function setPatient(
  deps: InTransaction,
  order: OrderRow,
  { name, sex, birthDate, dependantId }: Patient,
  reason: string,
): Promise<Order> {
  const { db: trx, now } = deps;
  const before = await readOrder(trx, order.id);
  const { patient, timezone } = before;
  const sameRanges = sex === patient.sex && birthDate === patient.birthDate;
  if (sameRanges && name === patient.name && dependantId === order.dependantId) return before;

  checkBirthDate(birthDate, now());
  if (order.takenAt && birthDate > dateIn(timezone, order.takenAt)) {
    const message = 'birthDate: this date is after the sample was taken';
    throw new ApiError(400, 'born_after_sample', message);
  }
  await trx('patientCorrections').insert({ orderId: order.id, at: now(), reason, ...patient });
  await trx<OrderRow>('orders')
    .where({ id: order.id })
    .update({
      ...patientColumns({ name, sex, birthDate }),
      dependantId,
      updatedAt: now(),
    });
  if (order.reportVersion === 0) await queuePush(trx, order.id, 'order_changed');
  else await publish(deps, order, [], { patientChange: { reason, rejudge: !sameRanges } });
  return readOrder(trx, order.id);
}

/** Fixes a mistake on this order alone: the account's profile is its holder's to change. */
export function correctPatient(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  changes: InputOf<typeof api.correctPatient>['body'],
): Promise<Order> {
  return db.transaction(async (trx) => {
    const deps = { db: trx, now };
    const order = await lockOrder(deps, actor, orderId, 'correct patient');
    const { name = order.patientName, sex = order.patientSex } = changes;
    const { birthDate = order.patientBirthDate, reason } = changes;
    const { dependantId } = order;
    return setPatient(deps, order, { name, sex, birthDate, dependantId }, reason);
  });
}

async function peopleOf(db: Database, { userId }: OrderRow): Promise<People> {
  if (!userId) return { holder: null, dependants: [] };
  const { name, sex, birthDate, dependants } = await readUser(db, userId);
  return {
    holder: name && sex && birthDate ? { name, sex, birthDate } : null,
    dependants: dependants.filter(({ removed }) => !removed),
  };
}

export async function listOrderPeople(deps: DbAndClock, actor: Actor, id: string): Promise<People> {
  return peopleOf(deps.db, await openOrder(deps, actor, id, "read account's people"));
}

async function destination(deps: InTransaction, order: OrderRow, move: Move): Promise<Patient> {
  if (!order.userId) throw new ApiError(409, 'no_account', "This order's account was deleted");
  if (move.to === 'new') {
    const { name, sex, birthDate } = move;
    const { id } = await addDependant(deps, order.userId, { name, sex, birthDate });
    return { name, sex, birthDate, dependantId: id };
  }
  const { holder, dependants } = await peopleOf(deps.db, order);
  if (move.to === 'holder') {
    if (holder) return { ...holder, dependantId: null };
    throw new ApiError(409, 'profile_incomplete', "The holder's profile is not filled in");
  }
  const dependant = dependants.find(({ id }) => id === move.dependantId);
  if (dependant) return { ...dependant, dependantId: dependant.id };
  throw new ApiError(400, 'unknown_dependant', 'dependantId: the account has no such person');
}

/** For when someone else came in the patient's place: the values join that person's trends. */
export function moveToPerson(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  move: Move,
): Promise<Order> {
  return db.transaction(async (trx) => {
    const deps = { db: trx, now };
    // An account is locked before any of its orders.
    const account = visibleOrders(trx, actor).select('userId').where({ id: orderId });
    await trx('users').select('id').whereIn('id', account).forNoKeyUpdate();
    const order = await lockOrder(deps, actor, orderId, 'move to another person');
    return setPatient(deps, order, await destination(deps, order, move), move.reason);
  });
}
