import { writeCursor } from '@lab/server/http/paging';
import fc from 'fast-check';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { eachEndpoint } from './endpoints';
import { admitted, call, setScene } from './scene';

const lab = useLab();

const nested = (depth) => Array.from({ length: depth }).reduce((inner) => [inner], 1);

const AWKWARD = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 2 ** 63, 1e308, [], {}, [null], nested(500)],
  ...['', ' ', '\0', 'a\0b', '\ud800', "'; --", '%', '\\', '{a,"', ':id ?', 'я'.repeat(2000)],
  ...['9'.repeat(16), '9'.repeat(40), '1e999999', '1e-999999', 'NaN', '__proto__', 'constructor'],
  ...['0000-00-00', '0000-01-01', '2027-02-30', '9999-12-31', '99:99-99:99'],
  '00000000-0000-0000-0000-000000000000',
];
const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);
const anyCursor = fc.oneof(anyValue, fc.array(anyValue, { maxLength: 3 })).map(writeCursor);

const inAddress = (value) =>
  (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)).slice(0, 1000);

/** The path of every value inside a request, and of every field that its contract allows. */
function places(value, schema = {}) {
  const shapes = [schema, ...(schema.oneOf ?? schema.anyOf ?? [])];
  const fields = Object.assign({}, ...shapes.map(({ properties }) => properties));
  const keys = Object.keys(value && typeof value === 'object' ? { ...fields, ...value } : {});
  return [
    [],
    ...keys.flatMap((key) =>
      places(value[key], fields[key] ?? schema.items).map((rest) => [key, ...rest]),
    ),
  ];
}

function replaced(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: replaced(whole[key], rest, value) });
}

function badRequests({ ids = [], input = {} }, { parameters = [], requestBody }) {
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const body = requestBody?.content['application/json']?.schema;
  return fc.oneof(
    ...ids.map((_, index) =>
      anyValue.map((id) => ({ input, ids: ids.with(index, encodeURIComponent(inAddress(id))) })),
    ),
    ...inQuery.map(({ name }) =>
      (name === 'cursor' ? anyCursor : anyValue).map((value) => ({
        ids,
        input: { ...input, [name]: inAddress(value) },
      })),
    ),
    ...(body ? places(input, body) : []).map((place) =>
      anyValue.map((value) => ({ ids, input: JSON.stringify(replaced(input, place, value)) })),
    ),
    fc
      .constantFrom('{', '['.repeat(5000), '\0')
      .map((broken) => ({ ids, input: encodeURI(broken) })),
  );
}

test('a body sent as a form is told how to send it', async () => {
  const pending = lab.guest.post('/auth/code', '{"phone": "+79161234567"}').type('form');
  await pending.expect(400, /Content-Type: application\/json/);
});

let paths;
beforeAll(async () => ({ paths } = await ok(lab.guest.get('/openapi.json'))));

test.each(eachEndpoint)('$endpoint', async ({ endpoint, statuses, request }) => {
  const scene = await setScene(lab);
  const caller = admitted(scene, statuses);
  const [method, path] = endpoint.replace(/:(\w+)/g, '{$1}').split(' ');
  const contract = paths[path][method.toLowerCase()];
  const takesInput = contract.parameters ?? contract.requestBody;
  await fc.assert(
    fc.asyncProperty(badRequests(request(scene), contract), async (bad) => {
      const { status, body } = await call(caller, endpoint, bad).type('json');
      expect(lab.errors.splice(0)).toEqual([]);
      expect(status).toBeLessThan(500);
      if (status < 400) return;
      expect(body).toMatchObject({ error: expect.any(String), message: expect.any(String) });
    }),
    { numRuns: takesInput ? Number(process.env.BAD_REQUESTS ?? 80) : 5 },
  );
});
