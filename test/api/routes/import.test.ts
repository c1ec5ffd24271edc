import { truncate } from 'node:fs/promises';
import { importRoads, removeRoads } from '@lab/server/features/routing/import-roads';
import { extractNames, hasRoads } from '@lab/server/features/routing/stored-extracts';
import { ok } from '../../support/client';
import { labCommand } from '../../support/command-line';
import { eventually } from '../../support/eventually';
import { useLab } from '../../support/lab';
import { askRoute, importMap, osmFile, streetGrid, withFile } from '../../support/osm-file';

const lab = useLab();
let patient;
beforeAll(async () => void (patient = await lab.patient()));
beforeEach(async () => {
  for (const name of await extractNames(lab.db)) await removeRoads(lab.db, name);
  await lab.deps.cache.refresh();
});

const [WEST, MIDDLE, EAST] = [37.6, 37.618, 37.636].map((lng) => ({ lat: 55.76, lng }));
const NEXT_CORNER = { ...WEST, lat: 55.761 };
const TOWN = osmFile(streetGrid(WEST));
const drive = (from, to) => askRoute(patient, from, to, 'driving');
const run = (...args) => labCommand(lab.databaseUrl, ...args);
const importAs = (name, centre) => importMap(lab, streetGrid(centre), { name });

test('the command line imports, lists and removes an extract under a running server', async () => {
  await drive(WEST, NEXT_CORNER).expect(404);
  expect(await hasRoads(lab.db)).toBe(false);

  expect(await withFile('town.osm.pbf', TOWN, (file) => run('import', 'roads', file))).toEqual({
    code: 0,
    stdout: 'Imported town.osm.pbf. Roads and paths: 840.\n',
    stderr: expect.stringContaining('100% Building driving routes'),
  });
  await eventually(() => drive(WEST, NEXT_CORNER).expect(200));
  expect(await hasRoads(lab.db)).toBe(true);
  expect((await run('roads', 'list')).stdout).toBe('town.osm.pbf\n');

  expect((await run('roads', 'remove', 'town.osm.pbf')).code).toBe(0);
  await eventually(() => drive(WEST, NEXT_CORNER).expect(404));
  expect(await lab.db('roadTiles')).toEqual([]);
});

test('a failed command says why in one line', async () => {
  expect(await run('import', 'roads', 'nowhere.osm.pbf')).toMatchObject({
    code: 1,
    stderr: 'nowhere.osm.pbf: There is no such file. Nothing was changed.\n',
  });
});

test('reads uncompressed blocks and nodes that are not packed', async () => {
  await importMap(lab, streetGrid(WEST), { plain: true });
  expect(await ok(drive(WEST, NEXT_CORNER))).toEqual([WEST, NEXT_CORNER]);
});

test('a file replaces the earlier one of its name, and no other', async () => {
  const almaty = { lat: 43.25, lng: 76.93 };
  await importAs('almaty.osm.pbf', almaty);
  await importAs('town.osm.pbf', WEST);
  await drive(WEST, NEXT_CORNER).expect(200);
  await importAs('town.osm.pbf', EAST);
  await drive(WEST, NEXT_CORNER).expect(404);
  await drive(EAST, EAST).expect(200);
  await drive(almaty, almaty).expect(200);
});

test('overlapping extracts join, and part again when the one between them goes', async () => {
  await importAs('west', WEST);
  await importAs('east', EAST);
  await drive(WEST, EAST).expect(404);

  expect((await importAs('middle', MIDDLE)).joinedWith).toEqual(['east', 'west']);
  expect(await ok(drive(WEST, EAST))).toHaveLength(37);

  await removeRoads(lab.db, 'middle');
  await lab.deps.cache.refresh();
  await drive(WEST, EAST).expect(404);
  await drive(WEST, NEXT_CORNER).expect(200);
});

test('where extracts disagree about a road, the one imported last counts', async () => {
  const { nodes, ways } = streetGrid(WEST);
  const tags = { highway: 'construction' };
  const closed = ways.map((way) => (way.nodes[0] === 55_760_037_600 ? { ...way, tags } : way));
  await importAs('region', WEST);
  await importMap(lab, { nodes, ways: closed }, { name: 'city' });
  expect(await ok(drive(WEST, NEXT_CORNER))).toHaveLength(4);
  await importAs('region', WEST);
  expect(await ok(drive(WEST, NEXT_CORNER))).toHaveLength(2);
});

describe('the old roads stay after', () => {
  beforeEach(() => importAs('town.osm.pbf', EAST));
  async function expectRefusal(content, message, load = (file) => importRoads(lab.db, file)) {
    await expect(withFile('town.osm.pbf', content, load)).rejects.toThrow(message);
    await lab.deps.cache.refresh();
    await drive(EAST, EAST).expect(200);
    await drive(WEST, WEST).expect(404);
  }

  test.each([
    ['half a file', TOWN.subarray(0, TOWN.length / 2), 'cut off'],
    ['a file short of one byte', TOWN.subarray(0, -1), 'cut off'],
    ['a file with a hole', Buffer.from(TOWN).fill(0, 600, 640), 'damaged'],
    ['a file padded with zeros', Buffer.concat([TOWN, Buffer.alloc(64)]), 'damaged'],
    ['an empty file', '', '.osm.pbf format'],
    ['an XML extract', '<?xml version="1.0"?><osm version="0.6"/>', '.osm.pbf format'],
    ['an extract without roads', osmFile({ nodes: streetGrid(WEST).nodes }), 'no roads'],
    ['a history file', osmFile(streetGrid(WEST), { features: ['HistoricalInformation'] }), 'plain'],
  ])('%s', (_, content, message) => expectRefusal(content, message));

  test('a file that is too large', () =>
    expectRefusal(TOWN, 'up to 1 GB', async (file) => {
      await truncate(file, 1024 ** 3 + 1);
      await importRoads(lab.db, file);
    }));

  test('a failure halfway through the writing', () =>
    expectRefusal(TOWN, 'disk full', (file) =>
      importRoads(lab.db, file, (step) => {
        if (step.includes('driving')) throw new Error('disk full');
      }),
    ));
});
