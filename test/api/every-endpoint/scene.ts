import { addDays, dateIn } from '@lab/core/rules/calendar';
import { ok } from '../../support/client';
import { labSystem, obr, obx, oru, resent } from '../../support/hl7';
import { atOffice } from '../../support/orders';
import { orderInProgress, publishValues } from '../../support/results';

/** Personal data that is easy to search for. */
export const CANARY = {
  name: 'Канарейкина',
  child: 'Чижиков',
  birthDate: '1987-03-29',
  email: 'canary@mail.example',
  address: 'Птичий переулок',
  value: '7351.289',
  latitude: '55.712389',
};

/** An account with a dependant, an open order and a published result, and all who might call. */
export async function setScene(lab) {
  const [test, extraTest] = [await lab.add.test(lab.city), await lab.add.test(lab.city)];
  const unordered = await lab.add.test(lab.city);
  const { name, birthDate, email } = CANARY;
  const owner = await lab.patient({ name, birthDate, email });
  const operator = await lab.operator(lab.office);
  const child = await ok(owner.post('/me/dependants', { name: CANARY.child, sex: 'm', birthDate }));
  await ok(owner.post('/me/devices', { token: `device-${owner.user.id}`, platform: 'ios' }));
  const tests = [test, extraTest];
  const open = await ok(owner.post('/orders', atOffice(lab.office, tests)));
  const reported = await orderInProgress(lab, { patient: owner, operator, tests });
  await ok(publishValues(operator, reported, [[test.analytes[0], CANARY.value]]));

  const system = await labSystem(lab);
  const differing = obx(test.analytes[0], `<${CANARY.value}`);
  const file = obx({ code: 'NOTE' }, `^TEXT^^A^${CANARY.value}`, { 2: 'ED' });
  const message = oru(reported.patient, [obr(reported, test), differing, file]);
  await ok(system.send(resent(message)));
  const [waiting, attached] = await lab
    .db('labWaiting')
    .where({ orderId: reported.id })
    .orderBy('id');

  const slotDate = addDays(dateIn(lab.city.timezone, new Date()), 2);
  const visit = { homeAddress: CANARY.address, slotDate, slotWindow: '07:00-08:00' };
  const homeSlots = JSON.stringify([{ window: visit.slotWindow, places: 100_000 }]);
  await lab.db('offices').where({ id: lab.office.id }).update({ homeSlots });
  await ok(owner.post('/orders', { testIds: [test.id], mode: 'home', ...visit }));

  const { phone } = owner.user;
  await ok(lab.guest.post('/auth/code', { phone }));
  const callers = {
    guest: lab.guest,
    owner,
    stranger: await lab.patient(),
    operator,
    system,
    outsider: await lab.operator(await lab.add.office(lab.city, { homeService: false })),
  };
  const { city, office } = lab;
  const code = lab.lastCode(phone);
  return {
    callers,
    city,
    office,
    test,
    extraTest,
    unordered,
    child,
    open,
    reported,
    message,
    waiting,
    attached,
    visit,
    phone,
    code,
  };
}

/** Someone whom an endpoint with these statuses lets in. */
export const admitted = ({ callers }, [, ofOwner]) =>
  ({ 401: callers.system, 403: callers.operator })[ofOwner] ?? callers.owner;

/** The pending call of a table row. The path's parameters are filled from `ids`, in order. */
export function call(caller, endpoint, { ids = [], input }) {
  const [method, pattern] = endpoint.split(' ');
  let next = 0;
  const path = pattern.replace(/:\w+/g, () => ids[next++]);
  return caller[method.toLowerCase()](path, input);
}
