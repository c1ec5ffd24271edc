import { downloadTestDetails, downloadTestIndex } from '@lab/core/api/catalogue-download';
import { downloadCities } from '@lab/core/api/cities';
import { downloadOffices } from '@lab/core/api/offices';
import { fetchRecords, getRecordManifest } from '@lab/core/api/records';
import { downloaded, refreshed, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';
import { orderInProgress, publishValues } from '../support/results';

const lab = useLab({ webApp });
const browser = useBrowser(lab);
let operator, patient, iron;

beforeAll(async () => {
  operator = await lab.operator();
  iron = await lab.add.test(lab.city, { name: 'Iron', analytes: [{ ranges: [{ high: 30 }] }] });
});
beforeEach(async () => {
  patient = await lab.patient({ chosenOfficeId: lab.office.id, locale: 'en' });
});

const ironOrder = () => orderInProgress(lab, { patient, operator, tests: [iron] });

async function publish(order, value, more) {
  await ok(publishValues(operator, order, [[iron.analytes[0], value]], more));
  return order;
}

const heldByTab = (page) => page.evaluate(() => JSON.stringify(sessionStorage));

async function addIron(page) {
  await tap(page, 'Catalogue', 'tab');
  await page.getByRole('searchbox').fill('iron');
  await tap(page, 'Add Iron');
}

async function openCatalogueAndResults() {
  const page = await browser.open('/catalogue', { as: patient });
  await see(page, 'Categories');
  await downloaded(page, downloadTestDetails, downloadCities, downloadOffices);
  await tap(page, /Results/, 'tab');
  await see(page, /No\. /);
  return page;
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await see(page, /Last updated/);
}

/** An open report's correction to 14.875 has arrived, and is not read until the page's `readOn()`. */
async function loseNetworkInMidSync() {
  const order = await publish(await ironOrder(), '41.875');
  await ok(patient.post(`/results/${order.id}/seen`, {}));
  const page = await openCatalogueAndResults();
  await page.addInitScript((path) => {
    const { json } = Response.prototype;
    Response.prototype.json = async function () {
      const body = await json.call(this);
      if (this.url.endsWith(path) && !globalThis.readOn)
        await new Promise((resume) => (globalThis.readOn = resume));
      return body;
    };
  }, fetchRecords.path);
  await page.goto('about:blank');
  await publish(order, '14.875', { reason: 'Typing error' });
  await page.goto(`report/${order.id}`);
  await page.waitForFunction(() => 'readOn' in globalThis);
  await goOffline(page);
  return { page, order };
}

test('acceptance check 12: in airplane mode a result is readable, and "Place order" says "No connection"', async () => {
  const order = await publish(await ironOrder(), '41.875');
  const page = await openCatalogueAndResults();
  await goOffline(page);
  await tap(page, new RegExp(order.number));
  await page.getByRole('button', { name: /Iron.*41\.875.*High.*Range ≤ 30/ }).waitFor();
  await tap(page, 'Back');

  await addIron(page);
  await tap(page, /View cart/);
  await tap(page, /^Place order/);
  await page.getByRole('alert').getByText('No connection', { exact: true }).waitFor();

  // The tap must not be queued.
  await Promise.all([page.waitForResponse('**/me'), page.context().setOffline(false)]);
  expect((await ok(patient.get('/orders'))).items).toHaveLength(1);
});

test("a launch draws the catalogue from the device's copy before it asks the server for anything", async () => {
  await publish(await ironOrder(), '41.875');
  const page = await openCatalogueAndResults();
  await page.addInitScript(() => {
    const { fetch } = globalThis;
    globalThis.askedEarly = [];
    globalThis.fetch = (url, request) => {
      const isDrawn = globalThis.document.body.textContent.includes('Categories');
      if (!isDrawn && !url.endsWith('/health')) globalThis.askedEarly.push(url);
      return fetch(url, request);
    };
  });
  // The copy may not have been written whole by the first restart.
  await eventually(async () => {
    await page.goto('catalogue');
    await see(page, 'Categories');
    await page.getByRole('tab', { name: 'Results 1' }).waitFor();
    expect(await page.evaluate(() => globalThis.askedEarly)).toEqual([]);
  });
});

test('coming back online refreshes by itself, and downloads only the order that changed', async () => {
  await publish(await ironOrder(), '18.625');
  const waiting = await ironOrder();
  const page = await openCatalogueAndResults();
  await tap(page, new RegExp(waiting.number));
  await refreshed(page);
  await goOffline(page);
  await publish(waiting, '41.875');
  // Marking the open report as seen would change the order, and so download it, a second time.
  await page.route('**/seen', (route) => route.abort());

  const requests = [];
  page.on('request', (request) => requests.push(request));
  await Promise.all([
    page.waitForRequest(`**${downloadTestIndex.path}`),
    page.context().setOffline(false),
  ]);
  await see(page, '41.875');

  const exchanges = await Promise.all(
    requests.map(async (request) => ({
      path: new URL(request.url()).pathname,
      status: (await request.response())?.status(),
      ids: request.postDataJSON()?.ids ?? [],
    })),
  );
  const answered = (code) =>
    [...new Set(exchanges.filter(({ status }) => status === code).map(({ path }) => path))].sort();
  expect(answered(200).filter((path) => !['/health', '/lab', '/me'].includes(path))).toEqual(
    [getRecordManifest.path, fetchRecords.path].sort(),
  );
  expect(exchanges.flatMap(({ ids }) => ids)).toEqual([waiting.id]);
  expect(answered(304)).toContain(downloadTestIndex.path);
});

test('an answer that is read after the network went does not pass for a connection', async () => {
  const { page } = await loseNetworkInMidSync();
  // With these unanswered, no failed request can put a wrong belief right.
  await page.route('**/{health,seen}', () => undefined);

  await page.evaluate('readOn()');
  await see(page, '14.875');
  expect(await page.getByText('Sending to a doctor needs a connection').isVisible()).toBe(true);
});

test('a download from before an outage does not stand in for the refresh after it', async () => {
  const { page, order } = await loseNetworkInMidSync();
  await publish(order, '18.625', { reason: 'Measured again' });

  await page.context().setOffline(false);
  await see(page, '18.625');
});

test('a tab that draws no frames still gets a correction', async () => {
  const order = await publish(await ironOrder(), '41.875');
  const page = await openCatalogueAndResults();
  await publish(order, '14.875', { reason: 'Typing error' });
  await page.addInitScript('requestAnimationFrame = () => 0');
  await page.goto(`report/${order.id}`);
  await see(page, '14.875');
});

test('a sign-out made offline wipes the tab at once, and reaches the server when it can', async () => {
  await publish(await ironOrder(), '41.875');
  const page = await openCatalogueAndResults();
  await goOffline(page);
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Sign out');
  await see(page, 'Sign out?');
  await tap(page, 'Sign out');
  await see(page, 'Get code');
  expect(await heldByTab(page)).toBe('{"seeded":"yes"}');
  await patient.get('/me').expect(200);

  await page.context().setOffline(false);
  await eventually(() => patient.get('/me').expect(401));
});

test('a history longer than a tab can hold as text is read after a reload, with no download', async () => {
  const order = await publish(await ironOrder(), '41.875');
  const page = await browser.open('/results', { as: patient });
  await see(page, /No\. /);
  await page.route(`**${fetchRecords.path}`, async (route) => {
    const answer = await (await route.fetch()).json();
    answer.items[0].filler = 'Гемоглобин '.repeat(600_000);
    await route.fulfill({ json: answer });
  });
  await publish(order, '14.875', { reason: 'Опечатка' });
  await page.reload();
  await see(page, 'Has a correction');
  await eventually(async () => expect(await heldByTab(page)).toContain('gzip:'));

  await page.route(`**${getRecordManifest.path}`, (route) => route.abort());
  await page.reload();
  await tap(page, new RegExp(order.number));
  await page.getByRole('button', { name: /14\.875.*Опечатка/ }).waitFor();
});

test("a history that outgrows the tab's storage stays readable, and leaves no outdated copy", async () => {
  const order = await publish(await ironOrder(), '41.875');
  const page = await openCatalogueAndResults();
  await tap(page, new RegExp(order.number));
  await goOffline(page);
  expect(await heldByTab(page)).toContain('41.875');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        sessionStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {
        continue;
      }
    }
  });

  await publish(order, '14.875', { reason: 'Typing error' });
  await page.context().setOffline(false);
  await see(page, '14.875');
  await eventually(async () => expect((await heldByTab(page)).includes('41.875')).toBe(false));

  await tap(page, 'Back');
  await addIron(page);
  await see(page, /View cart/);
  await page.reload();
  await see(page, /View cart/);
  await tap(page, /Results/, 'tab');
  await tap(page, new RegExp(order.number));
  await see(page, '14.875');
});
