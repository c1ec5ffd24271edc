import { metersAlong, metersBetween } from '@lab/core/rules/distance';
import fc from 'fast-check';
import { useLab } from '../../support/lab';
import { askRoute, importMap } from '../../support/osm-file';

const lab = useLab();

const SIDE = 6;
const IDS = Array.from({ length: SIDE * SIDE }, (_, id) => id);
const NEIGHBOURS = IDS.flatMap((id) => [
  ...(id % SIDE < SIDE - 1 ? [[id, id + 1]] : []),
  ...(id + SIDE < IDS.length ? [[id, id + SIDE]] : []),
]);

const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count });
const choices = fc.record({
  shifts: exactly(IDS.length, fc.tuple(fc.nat(80), fc.nat(120))),
  oneways: exactly(NEIGHBOURS.length, fc.constantFrom('no', 'no', 'no', 'no', 'yes', '-1', null)),
  turns: exactly(25, fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.constantFrom('no', 'no', 'only'))),
  trips: exactly(8, fc.tuple(fc.nat(), fc.nat(), fc.constantFrom('driving', 'driving', 'walking'))),
});
const pick = (items, number) => items[number % items.length];

/** A crooked grid over about nine tiles, with gaps, one-way streets and turn restrictions. */
function townOf({ shifts, oneways, turns }) {
  const nodes = shifts.map(([north, east], id) => ({
    id,
    lat: (557_000 + 100 * Math.floor(id / SIDE) + north) / 1e4,
    lng: (376_000 + 150 * (id % SIDE) + east) / 1e4,
  }));
  const ways = oneways
    .map((oneway, id) => ({ id, nodes: NEIGHBOURS[id], tags: { highway: 'primary', oneway } }))
    .filter(({ tags }) => tags.oneway);
  const waysAt = (node) => ways.filter((way) => way.nodes.includes(node));
  const junctions = IDS.filter((node) => waysAt(node).length > 0);
  const bans = turns.map(([node, from, to, kind]) => {
    const via = pick(junctions, node);
    return { kind, via, from: pick(waysAt(via), from), to: pick(waysAt(via), to) };
  });
  const relations = bans.map(({ kind, via, from, to }, id) => ({
    id,
    members: [
      ['from', 'way', from.id],
      ['via', 'node', via],
      ['to', 'way', to.id],
    ],
    tags: { type: 'restriction', restriction: `${kind}_left_turn` },
  }));
  return { nodes, ways, relations, bans, junctions, waysAt };
}

function exits({ waysAt, bans }, mode, node, cameBy) {
  if (mode === 'walking') return waysAt(node);
  const here = bans.filter(({ via, from }) => via === node && from === cameBy);
  const legal = waysAt(node)
    .filter((way) => way.tags.oneway !== (way.nodes[0] === node ? '-1' : 'yes'))
    .filter((way) => here.every(({ kind, to }) => (kind === 'only' ? way === to : way !== to)));
  return legal.length === 1 ? legal : legal.filter((way) => way !== cameBy);
}

function dijkstra(town, mode, from, to) {
  const open = [{ node: from, meters: 0 }];
  const settled = new Set();
  while (open.length > 0) {
    const { node, cameBy, meters } = open.sort((a, b) => b.meters - a.meters).pop();
    if (node === to) return meters;
    if (settled.has(`${node} ${cameBy?.id}`)) continue;
    settled.add(`${node} ${cameBy?.id}`);
    for (const way of exits(town, mode, node, cameBy)) {
      const next = way.nodes.find((other) => other !== node);
      const step = metersBetween(town.nodes[node], town.nodes[next]);
      open.push({ node: next, cameBy: way, meters: meters + step });
    }
  }
}

test('a route reaches the very end of a dead end, however many junctions deep', async () => {
  const patient = await lab.patient();
  const nodes = IDS.map((id) => ({ id, lat: (557_000 + id) / 1e4, lng: 37.6 }));
  const ways = IDS.slice(1).map((id) => ({
    id,
    nodes: [id - 1, id],
    tags: { highway: 'service' },
  }));
  await importMap(lab, { nodes, ways });
  const line = nodes.map(({ lat, lng }) => ({ lat, lng }));
  await askRoute(patient, line[0], line.at(-1), 'driving').expect(200, line);
  await askRoute(patient, line.at(-1), line[0], 'walking').expect(200, line.toReversed());
});

test('a route is as long as plain Dijkstra finds, and absent only where that finds none', async () => {
  const patient = await lab.patient();
  await fc.assert(
    fc.asyncProperty(choices, async (chosen) => {
      const town = townOf(chosen);
      await importMap(lab, town);
      for (const [start, end, mode] of chosen.trips) {
        const [from, to] = [pick(town.junctions, start), pick(town.junctions, end)];
        const meters = dijkstra(town, mode, from, to);
        const { status, body } = await askRoute(patient, town.nodes[from], town.nodes[to], mode);
        expect(status).toBe(meters === undefined ? 404 : 200);
        if (status === 200) expect(metersAlong(body)).toBeCloseTo(meters, 1);
      }
    }),
    { numRuns: 60 },
  );
});
