// Random actions by two patients and an operator, each checked against a plain model of the rules.
import fc from 'fast-check';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { atHome, atOffice } from '../../support/orders';

const TOMORROW = '2027-03-12';
const PLACES = 2;
const CATALOGUE = [
  { price: '8.70', discountPercent: 5, cents: 827 },
  { price: '2.01', discountPercent: 50, cents: 101 },
  { price: '790.10', discountPercent: 0, cents: 79010 },
];
const NEXT = { preliminary: 'confirmed', confirmed: 'sample_taken', sample_taken: 'in_progress' };
const STATUSES = [...Object.keys(NEXT), 'in_progress', 'completed', 'cancelled'];

const lab = useLab();
const reached = new Set();

const isOpen = ({ status }) => status === 'preliminary' || status === 'confirmed';
const freePlaces = ({ orders }) =>
  PLACES - orders.filter(({ mode, status }) => mode === 'home' && status !== 'cancelled').length;

/** Whether the call succeeded, which must be exactly when the model allows it. */
async function attempt(allowed, call) {
  expect((await call).status).toBe(allowed ? 200 : 409);
  return allowed;
}

async function place(model, world, { who, tests, home }) {
  const chosen = tests.map((test) => world.tests[test]);
  const body = home ? atHome(TOMORROW, chosen) : atOffice(world.office, chosen);
  const answer = await world.patients[who].post('/orders', body);
  if (!(await attempt(!home || freePlaces(model) > 0, answer))) return;
  const { id, mode } = { ...answer.body, ...body };
  model.orders.push({
    id,
    who,
    mode,
    tests: new Set(tests),
    status: 'preliminary',
    published: new Set(),
  });
}

async function move(order, _model, { operator }, { status }) {
  const allowed = status === 'cancelled' ? isOpen(order) : NEXT[order.status] === status;
  if (await attempt(allowed, operator.patch(`/orders/${order.id}/status`, { status })))
    order.status = status;
}

const ACTIONS = {
  move,
  advance: (order, model, world) =>
    move(order, model, world, { status: NEXT[order.status] ?? 'completed' }),
  async cancel(order, _model, { patients }, { who }) {
    const call = patients[who].post(`/orders/${order.id}/cancel`);
    if (who !== order.who) await call.expect(404);
    else if (await attempt(isOpen(order), call)) order.status = 'cancelled';
  },
  async toHome(order, model, { patients }) {
    const allowed =
      order.status === 'preliminary' && (order.mode === 'home' || freePlaces(model) > 0);
    const call = patients[order.who].post(`/orders/${order.id}/home-visit`, atHome(TOMORROW, []));
    if (await attempt(allowed, call)) order.mode = 'home';
  },
  async add(order, _model, { operator, tests }, { test }) {
    const call = operator.post(`/orders/${order.id}/tests`, { testId: tests[test].id });
    if (await attempt(isOpen(order), call)) order.tests.add(test);
  },
  async drop(order, _model, { operator, tests }, { test }) {
    const isLast = order.tests.size === 1 && order.tests.has(test);
    const call = operator.delete(`/orders/${order.id}/tests/${tests[test].id}`);
    if (await attempt(isOpen(order) && !isLast, call)) order.tests.delete(test);
  },
  async publish(order, _model, { operator, tests }, { test }) {
    const ordered = [...order.tests][test % order.tests.size];
    const results = [{ analyteId: tests[ordered].analytes[0].id, value: 5 }];
    const call = operator.post(`/orders/${order.id}/results`, { results });
    if (!(await attempt(!isOpen(order) && order.status !== 'cancelled', call))) return;
    order.published.add(ordered);
    order.status = order.published.size === order.tests.size ? 'completed' : 'in_progress';
  },
};

async function compare(model, world) {
  const { items } = await ok(world.operator.get('/orders', { officeId: world.office.id }));
  expect(items).toHaveLength(model.orders.length);
  for (const { id, status, mode, tests } of model.orders) {
    const order = items.find((item) => item.id === id);
    const cents = [...tests].map((test) => CATALOGUE[test].cents);
    expect(order).toMatchObject({
      status,
      mode,
      testIds: [...tests].map((test) => world.tests[test].id),
      lines: cents.map((amount) => ({ amount: (amount / 100).toFixed(2) })),
      total: (cents.reduce((a, b) => a + b) / 100).toFixed(2),
    });
    expect(order.timeline.at(-1).status).toBe(status);
    reached.add(status);
  }
  const slots = await ok(
    world.operator.get('/home-slots', { cityId: world.office.cityId, date: TOMORROW }),
  );
  expect(slots.items[0].available).toBe(freePlaces(model));
}

const choices = fc.record({
  order: fc.nat(1),
  who: fc.nat(1),
  test: fc.nat(2),
  tests: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
  home: fc.boolean(),
  status: fc.constantFrom(...STATUSES),
});

const command = (name) =>
  choices.map((choice) => ({
    toString: () => `${name} ${JSON.stringify(choice)}`,
    check: ({ orders }) => name === 'place' || orders.length > 0,
    async run(model, world) {
      const order = model.orders.at(-1 - choice.order) ?? model.orders[0];
      await (name === 'place'
        ? place(model, world, choice)
        : ACTIONS[name](order, model, world, choice));
      await compare(model, world);
    },
  }));

test('random actions reach no illegal state, and no total that differs from its lines', async () => {
  lab.clock.set('2027-03-11T09:00:00Z');
  const operator = await lab.operator();
  const tests = [];
  for (const { price, discountPercent } of CATALOGUE) {
    tests.push(await lab.add.test(lab.city, { price }));
    await lab.add.promotion(tests.slice(-1), { discountPercent });
  }
  async function freshWorld() {
    const city = await lab.add.city({ pricesFrom: lab.city.id });
    const office = await lab.add.office(city, {
      homeSlots: [{ window: '07:00-08:00', places: PLACES }],
    });
    const patients = [
      await lab.patient({ cityId: city.id }),
      await lab.patient({ cityId: city.id }),
    ];
    return { model: { orders: [] }, real: { operator, tests, office, patients } };
  }

  // The steps forward are listed twice, so that runs get as far as a completed order.
  const names = ['place', 'advance', 'publish', ...Object.keys(ACTIONS)];
  const runs = fc.commands(names.map(command), { maxCommands: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(runs, (run) => fc.asyncModelRun(freshWorld, run)),
    { numRuns: 20 },
  );
  expect(reached).toEqual(new Set(STATUSES));
});
