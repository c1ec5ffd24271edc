import { ok } from './client';
import { labSystem, obr, oru } from './hl7';
import { atOffice } from './orders';
import { currentResults } from './results';

/** The lab's system and a network operator, with an empty waiting list for each test. */
export function useLabFeed(lab) {
  const feed = {
    send: async (message) => (await feed.system.send(message).expect(200)).text,
    waiting: async () => (await ok(feed.operator.get('/lab-feed/waiting'))).items,
    reasons: async () => (await feed.waiting()).map(({ reason }) => reason),
    release: ({ id }, body) => feed.operator.post(`/lab-feed/waiting/${id}/release`, body),

    /** A new patient's preliminary order. `message` puts rows under the OBR of its first test. */
    async order(tests, profile) {
      const owner = await lab.patient(profile);
      const order = await ok(owner.post('/orders', atOffice(lab.office, tests)));
      const results = () => currentResults(owner, order);
      return {
        ...order,
        owner,
        results,
        shown: async () => (await results()).map(({ display }) => display),
        read: () => ok(owner.get(`/orders/${order.id}`)),
        message: (rows, more, patient, header) =>
          oru({ ...order.patient, ...patient }, [obr(order, tests[0], more), ...rows], header),
      };
    },
  };
  beforeAll(async () => {
    feed.system = await labSystem(lab);
    feed.operator = await lab.operator();
  });
  beforeEach(() => lab.db('labWaiting').delete());
  return feed;
}
