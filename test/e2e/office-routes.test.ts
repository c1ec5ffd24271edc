import { metersAlong } from '@lab/core/rules/distance';
import { importRoads } from '@lab/server/features/routing/import-roads';
import { accessProblems, see, tap, useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { useLab } from '../support/lab';
import { askRoute, importMap } from '../support/osm-file';
import { describeWithOutsideData, outsideFile } from '../support/outside-data';

const lab = useLab({ webApp, content: 'sample' });
const browser = useBrowser(lab);

const sampleOffice = (code) => lab.db('offices').where({ code }).first();

const openAt = async ({ lat, lng }, address) =>
  browser.open(address, {
    as: await lab.patient(),
    geolocation: { latitude: lat, longitude: lng },
    permissions: ['geolocation'],
  });

async function drawnCorners(page) {
  const line = page.getByRole('group', { name: 'Map' }).locator('path[d*=L]');
  return (await line.getAttribute('d')).split('L').length - 2;
}

describe('with a footpath straight to an office, and a road around the block', () => {
  let office;
  let home;

  beforeAll(async () => {
    office = await sampleOffice('moscow-1');
    const node = (id, south, east) => ({ id, lat: office.lat - south, lng: office.lng + east });
    home = node(1, 0.004, 0);
    await importMap(lab, {
      nodes: [home, node(2, 0.004, 0.006), node(3, 0, 0.006), node(4, 0, 0)],
      ways: [
        { id: 1, nodes: [1, 4], tags: { highway: 'footway' } },
        { id: 2, nodes: [1, 2, 3, 4], tags: { highway: 'residential' } },
      ],
    });
  });

  test('each mode draws its own route, with its length and the credit', async () => {
    const page = await openAt(home, `/offices/${office.id}`);
    await tap(page, 'Route');
    await see(page, '440 m on foot');
    await see(page, '© OpenStreetMap contributors');
    expect(await drawnCorners(page)).toBe(0);
    await tap(page, 'Driving', 'radio');
    await see(page, '1.2 km by car');
    expect(await drawnCorners(page)).toBe(2);
    expect(await accessProblems(page)).toEqual([]);
  });

  test('a failed request can be tried again, and the route shows though no tile loads', async () => {
    const page = await openAt(home, '/profile');
    const tiles = { mapTileUrl: `${lab.url}/tiles/{z}/{x}/{y}.png`, mapCredit: '<b>Our maps</b>' };
    const json = { ...(await ok(lab.guest.get('/lab'))), ...tiles };
    await page.route(`${lab.url}/lab`, (call) => call.fulfill({ json }));
    await page.route(/\/route\?/, (call) => call.fulfill({ status: 503 }), { times: 1 });
    const tile = page.waitForRequest(/\/tiles\//);
    await page.goto(`offices/route/${office.id}`);
    await see(page, 'Route unavailable');
    await tap(page, 'Try again');
    await see(page, '440 m on foot');
    await see(page, tiles.mapCredit);
    expect(await drawnCorners(page)).toBe(0);
    expect(await (await tile).headerValue('referer')).toBe(`${lab.url}/`);
  });
});

test('where no roads are known, the route is unavailable and the maps app is offered', async () => {
  const office = await sampleOffice('kazan-1');
  const page = await openAt({ ...office, lat: office.lat + 0.001 }, '/offices');
  await page
    .getByRole('button', { name: `Route: ${office.addressEn}` })
    .first()
    .click();
  await see(page, 'Route unavailable');
  await page.evaluate(() => void (globalThis.open = (url) => (globalThis.opened = url)));
  await tap(page, 'Open in the maps app');
  expect(await page.evaluate(() => globalThis.opened)).toBe(
    `https://www.openstreetmap.org/directions?to=${office.lat},${office.lng}`,
  );
});

describeWithOutsideData('with the roads of a real town', () => {
  test('a route across it to a sample office is drawn along its streets', async () => {
    await importRoads(lab.db, outsideFile('geo/osm/obninsk.osm.pbf'));
    await lab.deps.cache.refresh();
    const [start, office] = [await sampleOffice('obninsk-1'), await sampleOffice('obninsk-2')];
    const page = await openAt(start, `/offices/route/${office.id}`);
    for (const [mode, words] of [
      ['Walking', 'on foot'],
      ['Driving', 'by car'],
    ]) {
      const line = await ok(askRoute(await lab.patient(), start, office, mode.toLowerCase()));
      await tap(page, mode, 'radio');
      await see(page, `${(metersAlong(line) / 1000).toFixed(1)} km ${words}`);
      expect(await drawnCorners(page)).toBeGreaterThan(3);
    }
  });
});
