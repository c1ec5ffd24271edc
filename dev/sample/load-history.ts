import { addDays, dateIn } from '@lab/core/rules/calendar';
import { DAYS_A_YEAR, HOUR_MS, shifted } from '@lab/core/rules/durations';
import { ORDER_STATUSES, type OrderStatus } from '@lab/core/rules/order-status';
import type { Actor } from '@lab/server/features/access/actor';
import { addDependant } from '@lab/server/features/account/dependants';
import { grantOperator } from '@lab/server/features/account/operator-role';
import { moveOrder } from '@lab/server/features/orders/move-order';
import { placeOrder } from '@lab/server/features/orders/place-order';
import { enterResults } from '@lab/server/features/results/enter-results';
import { markReportSeen } from '@lab/server/features/results/mark-report-seen';
import type { Database } from '@lab/server/infra/database';
import { SAMPLE_OPERATOR, SAMPLE_PATIENT } from './accounts';
import { VISITS } from './visits';

const HOME = { city: 'moscow', office: 'moscow-1', timezone: 'Europe/Moscow' };

async function idsByCode(db: Database, table: string): Promise<(code: string) => string> {
  const rows = await db(table).select<{ id: string; code: string }[]>('id', 'code');
  return (code) => {
    const row = rows.find((each) => each.code === code);
    if (!row) throw new Error(`The sample's ${table} lack ${code}`);
    return row.id;
  };
}

const stepsTo = (status: OrderStatus): readonly OrderStatus[] =>
  status === 'cancelled' ? [status] : ORDER_STATUSES.slice(1, ORDER_STATUSES.indexOf(status) + 1);

const actor = (id: string, role: Actor['role']): Actor => ({
  id,
  role,
  officeId: null,
  locale: 'ru',
  sessionId: '0',
});

/** Plays the sample patient's years through the real operations, on a clock of its own. */
export async function loadHistory(db: Database, today: Date): Promise<void> {
  const cityId = (await idsByCode(db, 'cities'))(HOME.city);
  const officeId = (await idsByCode(db, 'offices'))(HOME.office);
  const testId = await idsByCode(db, 'tests');
  const analyteId = await idsByCode(db, 'analytes');
  const date = dateIn(HOME.timezone, today);
  const bornYearsAgo = (years: number): string => addDays(date, Math.round(-years * DAYS_A_YEAR));

  let now = today;
  const deps = { db, now: () => now };
  const operator = actor(await grantOperator(deps, SAMPLE_OPERATOR), 'operator');
  await db('users').where({ id: operator.id }).update({ name: 'Орлова Мария', cityId });
  const [{ id }] = (await db('users')
    .insert({
      phone: SAMPLE_PATIENT,
      name: 'Соколова Анна Игоревна',
      sex: 'f',
      birthDate: bornYearsAgo(34.3),
      cityId,
      chosenOfficeId: officeId,
      createdAt: today,
      lastUsedAt: today,
    })
    .returning('id')) as [{ id: string }];
  const patient = actor(id, 'patient');
  const child = { name: 'Соколов Миша', sex: 'm', birthDate: bornYearsAgo(6.4) } as const;
  const childId = (await addDependant(deps, id, child)).id;

  const entries = (values: Record<string, string>): { analyteId: string }[] =>
    Object.entries(values).map(([code, value]) => ({
      analyteId: analyteId(code),
      [/\d/.test(value) ? 'value' : 'textValue']: value,
    }));
  const homeVisit = {
    mode: 'home',
    homeAddress: 'ул. Липовая, 8, кв. 41',
    slotDate: addDays(date, 2),
    slotWindow: '08:00-09:00',
  } as const;

  for (const { daysAgo, tests, forChild, atHome, status, values, corrected } of VISITS) {
    const day = addDays(date, -daysAgo);
    now =
      dateIn(HOME.timezone, now) === day ? shifted(now, HOUR_MS) : new Date(`${day}T07:10+03:00`);
    const order = await placeOrder(deps, patient, {
      testIds: tests.map(testId),
      dependantId: forChild ? childId : null,
      ...(atHome ? homeVisit : { mode: 'office', officeId }),
    });
    for (const next of stepsTo(status ?? 'in_progress')) {
      now = shifted(now, 0.7 * HOUR_MS);
      await moveOrder(deps, next === 'cancelled' ? patient : operator, order.id, { status: next });
    }
    if (!values) continue;
    now = shifted(now, 6 * HOUR_MS);
    await enterResults(deps, operator, order.id, { results: entries(values) });
    if (corrected) {
      now = shifted(now, 18 * HOUR_MS);
      const correction = { results: entries(corrected), reason: 'Ошибка при вводе' };
      await enterResults(deps, operator, order.id, correction);
    }
    if (daysAgo > 2) await markReportSeen(deps, patient, order.id);
  }
  // These pushes are long overdue, and would reach the first device to be registered.
  await db.raw('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
}
