import { ok } from './client';
import { advance, atOffice } from './orders';

/** A new order of `tests` at `lab.office`, in progress. `more` joins the order's body. */
export async function orderInProgress(lab, { patient, operator, tests, ...more }) {
  const order = await ok(patient.post('/orders', atOffice(lab.office, tests, more)));
  return advance(operator, order, 'in_progress');
}

/**
 * The pending call that publishes `[analyte, value]` pairs. In place of a value may stand any
 * fields of an entry, such as `{ value: 5.2, rangeLow: 3 }` or `{ withdraw: true }`.
 */
export function publishValues(operator, order, pairs, more) {
  const results = pairs.map(([{ id }, value]) => ({
    analyteId: id,
    ...(typeof value === 'object' ? value : { value }),
  }));
  return operator.post(`/orders/${order.id}/results`, { results, ...more });
}

export const currentResults = async (reader, order) =>
  (await ok(reader.get('/results', { orderId: order.id }))).items;

export const reportOf = (reader, order) => ok(reader.get(`/results/${order.id}`));

/** On a busy machine, a server's first PDF can take longer than the app waits. */
export const startPdfWorker = (reader, order) => reader.get(`/results/${order.id}/pdf`).expect(200);
