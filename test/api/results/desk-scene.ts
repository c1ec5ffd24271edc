import { ok } from '../../support/client';
import { orderInProgress, publishValues } from '../../support/results';

export const reason = 'Сверено с паспортом';
export const MISHA = { name: 'Соколов Миша', sex: 'm', birthDate: '2020-09-01' };

const ranges = [
  { ageMaxYears: 17, low: 110, high: 140 },
  { sex: 'f', ageMinYears: 18, low: 120, high: 150 },
  { sex: 'f', ageMinYears: 18, low: 105, high: 140, condition: 'Беременность' },
  { sex: 'm', ageMinYears: 18, low: 130, high: 170 },
];

/** A new operator and patient, and a panel whose first range depends on who the patient is. */
export async function setDeskScene(lab) {
  const panel = await lab.add.test(lab.city, {
    analytes: [
      { name: 'Гемоглобин', unit: 'г/л', ranges },
      { name: 'Глюкоза', ranges: [{ low: 4, high: 6 }] },
    ],
  });
  const [haemoglobin, glucose] = panel.analytes;
  lab.clock.set('2030-03-05T18:00:00Z');
  const [operator, patient] = [await lab.operator(), await lab.patient()];

  function newOrder(more) {
    lab.clock.advance(60_000);
    return orderInProgress(lab, { patient, operator, tests: [panel], ...more });
  }
  /** A new order with this haemoglobin published. */
  async function published(value, more) {
    const order = await newOrder(more);
    await ok(publishValues(operator, order, [[haemoglobin, value]]));
    return order;
  }
  const sheetOf = ({ id }, reader = operator) => ok(reader.get(`/orders/${id}/entry-sheet`));
  return { operator, patient, panel, haemoglobin, glucose, newOrder, published, sheetOf };
}
