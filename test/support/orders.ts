import { ok } from './client';

const ids = (tests) => tests.map(({ id }) => id);

/** The body of an order for `tests` at an office. */
export const atOffice = (office, tests, more) => ({
  testIds: ids(tests),
  mode: 'office',
  officeId: office.id,
  ...more,
});

/** The body of an order for `tests` at home, in the first of the default slots. */
export const atHome = (slotDate, tests, more) => ({
  testIds: ids(tests),
  mode: 'home',
  homeAddress: 'ул. Липовая, 8, кв. 41',
  slotDate,
  slotWindow: '07:00-08:00',
  ...more,
});

/** Takes a preliminary order through each step up to `status`. */
export async function advance(operator, order, status) {
  for (const step of ['confirmed', 'sample_taken', 'in_progress']) {
    const moved = await ok(operator.patch(`/orders/${order.id}/status`, { status: step }));
    if (step === status) return moved;
  }
}
