import { ok } from '../../support/client';

/** An operator, an English-reading patient with a phone, and a panel of two analytes. */
export async function setScene(lab) {
  const operator = await lab.operator();
  const patient = await lab.patient({ locale: 'en' });
  await ok(patient.post('/me/devices', { token: 'phone', platform: 'ios' }));
  const panel = await lab.add.test(lab.city, {
    analytes: [
      { name: 'Глюкоза', unitAliases: ['mmol/L'], ranges: [{ low: '4.1', high: '5.90' }] },
      { name: 'СРБ', unit: 'мг/л', ranges: [{ low: 0, high: 5 }] },
    ],
  });
  const [glucose, crp] = panel.analytes;
  return { operator, patient, panel, glucose, crp };
}

export async function pushesAbout(lab, order) {
  await lab.jobsDone();
  return lab.inbox.pushes.filter(({ data }) => data.orderId === order.id).map(({ body }) => body);
}
