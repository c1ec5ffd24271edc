import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { eachEndpoint, ENDPOINTS } from './endpoints';
import { call, CANARY, setScene } from './scene';

const lab = useLab();

test('the table lists every endpoint of the OpenAPI document', async () => {
  const { paths } = await ok(lab.guest.get('/openapi.json'));
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(served.sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(eachEndpoint)('$endpoint', async ({ endpoint, statuses, request }) => {
  const scene = await setScene(lab);
  const [guest, owner, stranger, operator, outsider] = statuses;
  const secrets = [...Object.values(CANARY), scene.open.id, scene.reported.id];
  const auditEntries = () =>
    lab.db('auditLog').where({ operatorId: scene.callers.operator.user.id });
  const audited = (await auditEntries()).length;

  const answers = {};
  // Those who must be refused go first, while there is still something to refuse.
  for (const who of ['guest', 'stranger', 'outsider', 'owner', 'operator']) {
    const { status, text = '' } = await call(scene.callers[who], endpoint, request(scene));
    answers[who] = status < 300 ? 200 : status;
    if (who === 'stranger' || who === 'outsider') {
      expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
    }
  }
  expect(answers).toEqual({ guest, owner, stranger, operator, outsider });

  if (operator === 200 && / \/(orders|results|home-visits|lab-feed(?!.*count))/.test(endpoint)) {
    expect((await auditEntries()).length).toBeGreaterThan(audited);
  }
});
