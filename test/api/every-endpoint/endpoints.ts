import { CANARY } from './scene';

// The statuses for: a guest, the owner, another patient, the office's operator, another office's.
const PUBLIC = [200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200];
const PATIENTS = [401, 200, 200, 403, 403];
const OPERATORS = [401, 403, 403, 200, 200];
const OWNER = [401, 200, 404, 403, 403];
const OWNER_OR_OFFICE = [401, 200, 404, 200, 404];
const OFFICE = [401, 403, 403, 200, 404];

const person = { name: CANARY.name, sex: 'f', birthDate: CANARY.birthDate };
const position = `${CANARY.latitude},37.6`;
const inCity = ({ city }) => ({ input: { cityId: city.id } });
const ofOpen = (input) => (scene) => ({ ids: [scene.open.id], input: input?.(scene) });
const ofReported = (input) => (scene) => ({ ids: [scene.reported.id], input: input?.(scene) });

/** Every endpoint: what each caller gets (200 stands for any success), and a good request. */
export const ENDPOINTS = {
  'GET /health': [PUBLIC],
  'GET /lab': [PUBLIC],
  'POST /auth/code': [PUBLIC, ({ phone }) => ({ input: { phone } })],
  // The first caller uses the code up.
  'POST /auth/verify': [
    [200, 401, 401, 401, 401],
    ({ phone, code }) => ({ input: { phone, code } }),
  ],
  'POST /auth/sign-out': [SIGNED_IN],
  'POST /auth/sign-out-others': [SIGNED_IN],

  'GET /me': [SIGNED_IN],
  'PATCH /me': [
    SIGNED_IN,
    ({ city, office }) => ({
      input: { name: 'Анна', birthDate: '1990-01-01', cityId: city.id, chosenOfficeId: office.id },
    }),
  ],
  'DELETE /me': [PATIENTS],
  'POST /me/devices': [SIGNED_IN, () => ({ input: { token: 'token', platform: 'android' } })],
  'POST /me/dependants': [
    PATIENTS,
    () => ({ input: { name: 'Миша', sex: 'm', birthDate: '2020-01-01' } }),
  ],
  'PATCH /me/dependants/:id': [OWNER, ({ child }) => ({ ids: [child.id], input: person })],
  'DELETE /me/dependants/:id': [OWNER, ({ child }) => ({ ids: [child.id] })],

  'GET /cities': [PUBLIC, () => ({ input: { q: 'мос' } })],
  'GET /cities/all': [PUBLIC],
  'GET /tests': [PUBLIC, ({ city }) => ({ input: { q: 'анализ', cityId: city.id } })],
  'GET /tests/:id': [PUBLIC, (scene) => ({ ids: [scene.test.id], ...inCity(scene) })],
  'GET /promotions': [PUBLIC, inCity],
  'GET /catalogue/index': [PUBLIC],
  'GET /catalogue/prices': [PUBLIC, inCity],
  'GET /catalogue/details': [PUBLIC],
  'GET /offices': [PUBLIC, () => ({ input: { lat: CANARY.latitude, lng: '37.6' } })],
  'GET /offices/all': [PUBLIC],
  // No roads are loaded here.
  'GET /route': [
    [401, 404, 404, 404, 404],
    () => ({ input: { from: position, to: '55.72,37.6', mode: 'walking' } }),
  ],

  'POST /orders': [
    PATIENTS,
    ({ test, office }) => ({ input: { testIds: [test.id], mode: 'office', officeId: office.id } }),
  ],
  'GET /orders': [SIGNED_IN, () => ({ input: { q: CANARY.name } })],
  'GET /orders/:id': [OWNER_OR_OFFICE, ofOpen()],
  // The owner has cancelled it by the operator's turn.
  'POST /orders/:id/cancel': [[401, 200, 404, 409, 404], ofOpen()],
  'PATCH /orders/:id/status': [OFFICE, ofOpen(() => ({ status: 'confirmed' }))],
  'POST /orders/:id/home-visit': [OWNER, ofOpen(({ visit }) => visit)],
  'POST /orders/:id/tests': [OFFICE, ofOpen(({ unordered }) => ({ testId: unordered.id }))],
  'DELETE /orders/:id/tests/:testId': [OFFICE, ({ open, test }) => ({ ids: [open.id, test.id] })],
  'GET /home-slots': [
    SIGNED_IN,
    ({ city, visit }) => ({ input: { cityId: city.id, date: visit.slotDate } }),
  ],
  'GET /home-visits': [OPERATORS, ({ visit }) => ({ input: { date: visit.slotDate } })],

  'GET /results': [OWNER_OR_OFFICE, ({ reported }) => ({ input: { orderId: reported.id } })],
  'GET /results/:id': [OWNER_OR_OFFICE, ofReported()],
  'GET /results/:id/pdf': [OWNER_OR_OFFICE, ofReported()],
  'GET /results/:id/fhir': [OWNER_OR_OFFICE, ofReported()],
  'POST /results/:id/email': [OWNER, ofReported(() => ({ email: CANARY.email }))],
  'POST /results/:id/seen': [OWNER, ofReported(() => ({ version: 1 }))],
  'GET /records': [PATIENTS],
  'POST /records/fetch': [PATIENTS, ({ reported }) => ({ input: { ids: [reported.id] } })],

  'POST /orders/:id/results': [
    OFFICE,
    ofReported(({ extraTest }) => ({
      results: [{ analyteId: extraTest.analytes[0].id, value: CANARY.value, rangeLow: 1 }],
      reason: 'Повтор',
    })),
  ],
  'GET /orders/:id/entry-sheet': [OFFICE, ofReported()],
  'PUT /orders/:id/draft': [
    OFFICE,
    ofReported(({ extraTest }) => ({
      version: 0,
      entries: [{ key: extraTest.analytes[0].id, value: CANARY.value }],
    })),
  ],
  'GET /orders/:id/people': [OFFICE, ofReported()],
  'PATCH /orders/:id/patient': [OFFICE, ofReported(() => ({ ...person, reason: 'Опечатка' }))],
  'POST /orders/:id/person': [
    OFFICE,
    ofReported(({ child }) => ({ to: 'dependant', dependantId: child.id, reason: 'Пришёл сын' })),
  ],

  // A session is no feed key.
  'POST /lab-feed': [[401, 401, 401, 401, 401], ({ message }) => ({ input: message })],
  'GET /lab-feed/waiting': [OPERATORS],
  'GET /lab-feed/waiting/count': [OPERATORS],
  'GET /lab-feed/waiting/:id/attachments/:position': [
    OFFICE,
    ({ attached }) => ({ ids: [attached.id, 2] }),
  ],
  'POST /lab-feed/waiting/:id/release': [
    OFFICE,
    ({ waiting }) => ({ ids: [waiting.id], input: { replacements: [{ reason: 'Повтор' }] } }),
  ],
  'POST /lab-feed/waiting/:id/dismiss': [
    OFFICE,
    ({ waiting }) => ({ ids: [waiting.id], input: { reason: 'Ошибка' } }),
  ],
};

export const eachEndpoint = Object.entries(ENDPOINTS).map(([endpoint, [statuses, request]]) => ({
  endpoint,
  statuses,
  request: request ?? (() => ({})),
}));
