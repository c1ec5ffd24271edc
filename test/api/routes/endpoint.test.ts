import { metersAlong } from '@lab/core/rules/distance';
import { findRoute } from '@lab/server/features/routing/find-route';
import { connectDatabase } from '@lab/server/infra/database';
import { createImportCache } from '@lab/server/infra/import-cache';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { askRoute, importMap, streetGrid } from '../../support/osm-file';

const lab = useLab();
let patient;
beforeAll(async () => void (patient = await lab.patient()));

const at = (lat, lng) => ({ lat, lng });
const CENTRE = at(55.76, 37.62);
const ask = (from, to, mode = 'walking') => askRoute(patient, from, to, mode);
const road = (...points) => ({
  nodes: points.map((point, index) => ({ id: index + 1, ...point })),
  ways: [{ id: 1, nodes: points.map((_, index) => index + 1), tags: { highway: 'primary' } }],
});

test('needs a session', () => askRoute(lab.guest, CENTRE, CENTRE, 'walking').expect(401));

test.each([
  { from: '55.76' },
  { from: '55,76,37,62' },
  { from: 'NaN,37' },
  { to: '91,37' },
  { to: '55,181' },
  { to: undefined },
  { mode: 'flying' },
])('refuses %j, naming the field', async (wrong) => {
  const query = { from: '55.76,37.62', to: '55.76,37.62', mode: 'walking', ...wrong };
  const { body } = await patient.get('/route', query).expect(400);
  expect(body.message).toMatch(`${Object.keys(wrong)[0]}: `);
});

test('makes no route up before any roads are imported', async () => {
  await ask(CENTRE, at(55.761, 37.62)).expect(404, {
    error: 'no_route',
    message: 'Route unavailable',
  });
  await ask(at(90, 180), at(90, -180)).expect(404);
});

describe('on one winding road', () => {
  const BENDS = [at(55.76, 37.622), at(55.762, 37.622)];
  beforeAll(() => importMap(lab, road(CENTRE, ...BENDS, at(55.762, 37.626))));

  test('follows its shape between the points nearest to the ends', async () => {
    const [from, to] = [at(55.7598, 37.621), at(55.763, 37.625)];
    const line = [at(55.76, 37.621), ...BENDS, at(55.762, 37.625)];
    expect(await ok(ask(from, to))).toEqual(line);
    expect(await ok(ask(to, from, 'driving'))).toEqual(line.toReversed());
  });

  test('a route to where one stands is still a line', async () => {
    expect(await ok(ask(CENTRE, CENTRE))).toEqual([CENTRE, CENTRE]);
  });

  test('either end may be up to 500 m from it', async () => {
    await ask(at(55.7556, 37.621), CENTRE).expect(200);
    await ask(at(55.7554, 37.621), CENTRE).expect(404);
    await ask(CENTRE, at(55.7554, 37.621)).expect(404);
  });
});

test('finds a long straight road far from its nodes, south and west of zero too', async () => {
  await importMap(lab, road(at(-0.1, -0.2), at(-0.1, 0.2)));
  const line = await ok(ask(at(-0.101, -0.05), at(-0.099, 0.1)));
  expect(line).toEqual([at(-0.1, -0.05), at(-0.1, 0.1)]);
});

test('a walk may be 100 km long and a drive 300 km', async () => {
  await importMap(lab, road(...[55, 56, 57, 58].map((lat) => at(lat, 37))));
  await ask(at(55, 37), at(55.8, 37)).expect(200);
  await ask(at(55, 37), at(56, 37)).expect(404);
  await ask(at(55, 37), at(57.6, 37), 'driving').expect(200);
  await ask(at(55, 37), at(57.8, 37), 'driving').expect(404);
});

test('starts from the street, not from a nearer road that leads nowhere', async () => {
  const yard = road(at(55.7603, 37.6204), at(55.7603, 37.6206));
  const town = streetGrid(CENTRE);
  await importMap(lab, {
    nodes: [...yard.nodes, ...town.nodes],
    ways: [...yard.ways, ...town.ways],
  });
  const [start] = await ok(ask(at(55.76025, 37.6205), at(55.755, 37.615)));
  expect(start).toEqual(at(55.76, 37.6205));
});

test('a server that has not yet heard of an import does not mix old roads with new', async () => {
  const [west, east] = [at(55.76, 37.5), at(55.76, 37.9)];
  const db = await connectDatabase(lab.databaseUrl, 1);
  const unaware = { db, cache: createImportCache(db) };
  try {
    await importMap(lab, road(west, CENTRE, east));
    await findRoute(unaware, 'anna', { from: CENTRE, to: at(55.8, 37.62), mode: 'walking' }).catch(
      () => {},
    );
    await importMap(lab, road(east, at(55.77, 37.63), CENTRE, west));
    const trip = { from: CENTRE, to: at(55.76, 37.61), mode: 'walking' };
    expect(await findRoute(unaware, 'anna', trip)).toEqual([trip.from, trip.to]);
    expect(unaware.cache.version('roads')).toBe(lab.deps.cache.version('roads'));
  } finally {
    await db.destroy();
  }
});

test('long searches hold up neither other work nor the routes of other patients', async () => {
  const town = streetGrid(CENTRE, 101);
  // The way in is by the far corner only, which no estimate foresees.
  const ways = town.ways.map((way) => {
    const [from, to] = way.nodes.map((id) => id % 1e6);
    const crosses = from === 37_660 && to === 37_661 && way.nodes[0] < 55_810e6;
    return crosses ? { ...way, tags: { ...way.tags, oneway: '-1' } } : way;
  });
  await importMap(lab, { ...town, ways });
  const trip = { from: at(55.71, 37.66), to: at(55.71, 37.661), mode: 'driving' };
  const finished = jest.fn();
  const searches = Array.from({ length: 10 }, () =>
    findRoute(lab.deps, 'anna', trip).finally(finished),
  );
  await searches[0];
  await findRoute(lab.deps, 'boris', { ...trip, to: trip.from });
  expect(finished).toHaveBeenCalledTimes(1);
  const lines = await Promise.all(searches);
  expect(lines.map((line) => Math.round(metersAlong(line) / 1000))).toEqual(Array(10).fill(22));

  const otherWork = jest.fn();
  setImmediate(otherWork);
  await findRoute(lab.deps, 'anna', trip);
  expect(otherWork).toHaveBeenCalled();
});
