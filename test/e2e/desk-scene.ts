import { useBrowser, webApp } from '../support/browser';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { useLab } from '../support/lab';
import { currentResults, orderInProgress } from '../support/results';

/** A lab with a browser. `scene` gets its `operator`, and a `panel` of Glucose and Urea. */
export function useDeskScene() {
  const lab = useLab({ webApp });
  const browser = useBrowser(lab);
  const scene = {};

  beforeAll(async () => {
    const ranges = [{ low: '3.0', high: '6.0' }];
    const analytes = ['Glucose', 'Urea'].map((name) => ({ name, ranges }));
    scene.operator = await lab.operator();
    scene.panel = await lab.add.test(lab.city, { analytes });
  });

  return {
    lab,
    browser,
    scene,
    newOrder: async (tests = [scene.panel], patient) =>
      orderInProgress(lab, {
        patient: patient ?? (await lab.patient()),
        operator: scene.operator,
        tests,
      }),
    openSheet: (order, options) =>
      browser.open(`/desk/order/${order.id}`, { as: scene.operator, ...options }),
    displays: async (order) =>
      (await currentResults(scene.operator, order)).map(({ display }) => display),
    draftHolds: (order, values) =>
      eventually(async () => {
        const { draft } = await ok(scene.operator.get(`/orders/${order.id}/entry-sheet`));
        expect(draft.entries.map(({ value }) => value).sort()).toEqual(values);
      }),
  };
}

/** Fails these requests until the function that it gives is called. */
export async function cutOff(page, addresses) {
  let isCut = true;
  await page.route(addresses, (route) => (isCut ? route.abort() : route.fallback()));
  return () => void (isCut = false);
}

/** Tries to close the page, stays when the browser asks, and gives the kind of its question. */
export async function questionOnClosing(page) {
  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await question.dismiss();
  return question.type();
}
