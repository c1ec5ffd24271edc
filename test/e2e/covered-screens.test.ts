import { refreshed, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';
import { atOffice } from '../support/orders';
import { orderInProgress, publishValues } from '../support/results';

const lab = useLab({ webApp });
const browser = useBrowser(lab);

test('a value withdrawn while its list is covered is gone from the list on going back', async () => {
  const [patient, operator] = [await lab.patient(), await lab.operator()];
  const panel = await lab.add.test(lab.city, { analytes: [{ name: 'Iron' }, { name: 'Zinc' }] });
  const [iron, zinc] = panel.analytes;
  const order = await orderInProgress(lab, { patient, operator, tests: [panel] });
  await ok(
    publishValues(operator, order, [
      [iron, '41.7'],
      [zinc, '88.9'],
    ]),
  );

  const page = await browser.open('/results', { as: patient });
  await tap(page, 'By analyte', 'radio');
  await see(page, '88.9');
  await ok(publishValues(operator, order, [[zinc, { withdraw: true }]], { reason: 'Wrong tube' }));
  await tap(page, /^Zinc/);
  await see(page, 'There are no results for this analyte');
  await tap(page, 'Back');
  await see(page, '41.7');
  expect(await page.getByText('88.9').count()).toBe(0);
});

test('cancelling the last current order leaves the covered list with its past ones', async () => {
  const patient = await lab.patient();
  const body = atOffice(lab.office, [await lab.add.test(lab.city)]);
  const past = await ok(patient.post('/orders', body));
  await ok(patient.post(`/orders/${past.id}/cancel`));
  await ok(patient.post('/orders', body));

  const page = await browser.open('/orders', { as: patient });
  await tap(page, /Preliminary/);
  await tap(page, 'Cancel');
  await tap(page, 'Cancel order');
  await see(page, 'Cancelled');
  await tap(page, 'Back');
  await see(page, past.number);
  expect(await page.getByRole('button', { name: /Cancelled/ }).count()).toBe(2);
});

test("the browser's Back retraces the tabs, and a form waits on its own screen", async () => {
  const page = await browser.open('/orders', { as: await lab.patient() });
  await tap(page, 'Profile', 'tab');
  await page.waitForURL('**/profile');
  await tap(page, /^Add a person/);
  const name = page.getByLabel('Full name');
  await name.fill('Соколов Миша');
  await page.goBack();
  await see(page, 'No orders yet');
  await name.waitFor({ state: 'hidden' });
  await page.goForward();
  expect(await name.inputValue()).toBe('Соколов Миша');
});

test('a question goes with the screen that asked it', async () => {
  const patient = await lab.patient();
  await ok(patient.post('/orders', atOffice(lab.office, [await lab.add.test(lab.city)])));
  const page = await browser.open('/orders', { as: patient });
  await tap(page, /Preliminary/);
  await page.waitForURL('**/orders/*');
  await tap(page, 'Cancel');
  const question = page.getByText('Cancel this order?');
  await question.waitFor();
  await page.goBack();
  await question.waitFor({ state: 'hidden' });
  await see(page, 'Preliminary');
});

/** Holds these requests until the function that it gives is called, which waits out their effects. */
async function holdBack(page, addresses) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(addresses, (route) => released.then(() => route.fallback()));
  return async () => {
    await Promise.all([page.waitForResponse(addresses), release()]);
    await refreshed(page);
  };
}

test('a slow answer brings no question about sending one report over another', async () => {
  const patient = await lab.patient({ doctorEmail: 'doc@example.com' });
  const operator = await lab.operator();
  const hiv = await lab.add.test(lab.city, { sensitive: true });
  async function published() {
    const order = await orderInProgress(lab, { patient, operator, tests: [hiv] });
    await ok(publishValues(operator, order, [[hiv.analytes[0], '1']]));
    return order;
  }
  const [first, second] = [await published(), await published()];
  const page = await browser.open('/results', { as: patient });
  await tap(page, new RegExp(first.number));
  const answer = await holdBack(page, `${lab.url}/results/${first.id}`);
  await tap(page, 'Send to doctor');
  await tap(page, 'Back');
  await page.waitForURL('**/results');
  await tap(page, new RegExp(second.number));
  await page.waitForURL(`**/report/${second.id}`);
  await answer();
  expect(await page.getByText('All of it will go to').count()).toBe(0);
  expect(lab.inbox.mails).toEqual([]);
});

test('a new total is not offered once its cart has been left', async () => {
  const patient = await lab.patient();
  const test = await lab.add.test(lab.city);
  const page = await browser.open(`/test/${test.id}`, { as: patient });
  await tap(page, /^Add to order/);
  await tap(page, 'Cart');
  await see(page, 'Total for tests');
  const answer = await holdBack(page, `${lab.url}/orders`);
  await tap(page, 'Place order');
  await tap(page, 'Back');
  await page.waitForURL('**/test/*');
  await lab.db('prices').where({ testId: test.id }).update({ amount: '9999' });
  await answer();
  expect(await page.getByText('The total has changed').count()).toBe(0);
});
