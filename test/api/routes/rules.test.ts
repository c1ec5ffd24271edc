import { useLab } from '../../support/lab';
import { askRoute, importMap } from '../../support/osm-file';

const lab = useLab();
let patient;
beforeAll(async () => void (patient = await lab.patient()));

// Each letter is a node, and a way is named by its nodes.
const PLAN = ['abcd', 'efgh', 'ijkl'];
const LETTERS = [...PLAN.join('')];
const at = Object.fromEntries(
  PLAN.flatMap((letters, row) =>
    [...letters].map((letter, column) => [
      letter,
      { lat: (55_761 - row) / 1000, lng: (37_617 + 2 * column) / 1000 },
    ]),
  ),
);
const idOf = (name) => parseInt(name, 36);
const parseTags = (text = '') =>
  Object.fromEntries(text.match(/\S+/g)?.map((tag) => tag.split('=')) ?? []);

/** `tags` is by node or way. A restriction is `['from via… to', tags]`. */
function draw(tags, ...restrictions) {
  const members = (names) =>
    names.map((name, index) => [
      index === 0 ? 'from' : index === names.length - 1 ? 'to' : 'via',
      name.length === 1 ? 'node' : 'way',
      idOf(name),
    ]);
  return importMap(lab, {
    nodes: LETTERS.map((name) => ({ id: idOf(name), ...at[name], tags: parseTags(tags[name]) })),
    ways: Object.keys(tags)
      .filter((name) => name.length > 1)
      .map((name) => ({
        id: idOf(name),
        nodes: [...name].map(idOf),
        tags: { highway: 'residential', ...parseTags(tags[name]) },
      })),
    relations: restrictions.map(([names, text], index) => ({
      id: index + 1,
      members: members(names.split(' ')),
      tags: { type: 'restriction', ...parseTags(text) },
    })),
  });
}

async function go(mode, [from, to]) {
  const { status, body } = await askRoute(patient, at[from], at[to], mode);
  if (status !== 200) return status;
  const letterAt = ({ lat, lng }) => LETTERS.find((x) => at[x].lat === lat && at[x].lng === lng);
  return body.map(letterAt).join('');
}
const walk = (ends) => go('walking', ends);
const drive = (ends) => go('driving', ends);

const DETOUR = { aefgc: '' };
const BOTH = ['abc', 'abc'];
const WALKERS = ['abc', 'aefgc'];
const CARS = ['aefgc', 'abc'];
const NOBODY = ['aefgc', 'aefgc'];
const each = (key, values, who) => values.split(' ').map((value) => [`${key}=${value}`, who]);

test.each([
  ...each('highway', 'trunk primary secondary tertiary unclassified living_street', BOTH),
  ...each('highway', 'trunk_link primary_link secondary_link tertiary_link service road', BOTH),
  ...each('highway', 'track pedestrian footway path steps cycleway', WALKERS),
  ...each('highway', 'bridleway corridor platform', WALKERS),
  ...each('highway', 'motorway motorway_link', CARS),
  ...each('highway', 'construction proposed', NOBODY),
  ...each('access', 'no private permit military emergency delivery agricultural forestry', NOBODY),
  ...each('access', 'yes destination customers', BOTH),
  ...each('foot', 'no use_sidepath', CARS),
  ['motorroad=yes', CARS],
  ['vehicle=no', WALKERS],
  ['access=no foot=yes', WALKERS],
  ['access=no vehicle=yes', CARS],
  ['vehicle=yes motor_vehicle=no', WALKERS],
  ['motor_vehicle=no motorcar=yes', BOTH],
  ['highway=footway motorcar=yes', WALKERS],
  ['area=yes', WALKERS],
  ['highway=service service=emergency_access', WALKERS],
  ['oneway=reversible', WALKERS],
])('who may use a way with %s', async (tags, routes) => {
  await draw({ abc: tags, ...DETOUR });
  expect([await walk('ac'), await drive('ac')]).toEqual(routes);
});

test.each([
  ...each('barrier', 'gate lift_gate swing_gate sliding_gate toll_booth border_control', BOTH),
  ...each('barrier', 'cattle_grid entrance height_restrictor kerb no', BOTH),
  ...each('barrier', 'bollard block', WALKERS),
  ...each('barrier', 'wall fence', NOBODY),
  ['barrier=gate access=private', NOBODY],
  ['barrier=gate access=private foot=yes', WALKERS],
  ['barrier=fence motorcar=yes', CARS],
  ['access=no', BOTH],
])('who may pass a node with %s', async (tags, routes) => {
  await draw({ abc: '', b: tags, ...DETOUR });
  expect([await walk('ac'), await drive('ac')]).toEqual(routes);
});

test.each([
  ...each('oneway', 'yes true 1', ['abc', 'cgfea']),
  ...each('junction', 'roundabout circular', ['abc', 'cgfea']),
  ['highway=motorway', ['abc', 'cgfea']],
  ['oneway=-1', ['aefgc', 'cba']],
  ['junction=roundabout oneway=no', ['abc', 'cba']],
])('which way a car may go with %s', async (tags, routes) => {
  await draw({ abc: tags, ...DETOUR });
  expect([await drive('ac'), await drive('ca')]).toEqual(routes);
});

test('only a walker goes against a one-way street', async () => {
  await draw({ abc: 'oneway=yes' });
  expect([await drive('ac'), await drive('ca'), await walk('ca')]).toEqual(['abc', 404, 'cba']);
});

test('roads that cross without a shared node do not meet', async () => {
  await draw({ eg: '', bj: 'bridge=yes' });
  expect(await walk('eb')).toBe(404);
});

test('a way is broken where the extract lacks one of its nodes', async () => {
  await draw({ abzcd: '' });
  expect([await walk('ab'), await walk('ad')]).toEqual(['ab', 404]);
});

describe('turn restrictions', () => {
  const CROSSING = { ef: '', fb: '', fg: '', gcb: '' };

  test.each([
    ['ef f fb', 'restriction=no_left_turn', 'efgcb'],
    ['ef f fg', 'restriction=only_straight_on', 'efgcb'],
    ['ef f fb', 'restriction=only_left_turn restriction:motorcar=no_left_turn', 'efgcb'],
    ['ef f fb', 'restriction=no_left_turn except=psv', 'efgcb'],
    ['ef f fb', 'restriction=no_left_turn except=psv;motorcar', 'efb'],
    ['ef f fb', 'restriction:hgv=no_left_turn', 'efb'],
    ['ef f fb', 'restriction:conditional=no_left_turn@(07:00-09:00)', 'efb'],
    ['fg f fb', 'restriction=no_right_turn', 'efb'],
    ['ef f fj', 'restriction=only_right_turn', 'efb'],
    ['ef f gcb', 'restriction=only_straight_on', 'efb'],
  ])('%s with %s', async (members, tags, route) => {
    await draw(CROSSING, [members, tags]);
    expect([await drive('eb'), await drive('be'), await walk('eb')]).toEqual([route, 'bfe', 'efb']);
  });

  test('two on one approach both hold, and a car turns round only in a dead end', async () => {
    await draw(
      { ...CROSSING, fj: '' },
      ['ef f fb', 'restriction=no_left_turn'],
      ['ef f fg', 'restriction=no_straight_on'],
    );
    expect([await drive('eb'), await drive('eg')]).toEqual(['efjfb', 'efjfg']);
  });

  test("a dead end in the junction's own tile serves to turn round too", async () => {
    await draw({ ef: '', fb: '', fj: '' }, ['ef f fj', 'restriction=no_right_turn']);
    expect(await drive('ej')).toBe('efbfj');
  });

  const BLOCKS = { ab: '', bf: '', fj: '', ji: '', fe: '', bcgkj: '' };

  test('one through ways bans only the whole passage', async () => {
    await draw({ ...BLOCKS, fe: 'oneway=yes' }, ['ab fj bf ji', 'restriction=no_u_turn']);
    expect(await drive('ai')).toBe('abcgkji');
    expect([await drive('bi'), await drive('ae')]).toEqual(['bfji', 'abfe']);
  });

  test('an "only" through a way bans every other turn along it', async () => {
    await draw(BLOCKS, ['ab bf fj', 'restriction=only_straight_on']);
    expect([await drive('ac'), await drive('ae')]).toEqual(['abfjkgc', 'abfjijfe']);
  });
});
