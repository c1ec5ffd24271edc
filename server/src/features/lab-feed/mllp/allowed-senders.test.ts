import { allowedSenders } from './allowed-senders';

test('off loopback the listener needs a list of senders', () => {
  expect(() => allowedSenders({ MLLP_HOST: '0.0.0.0' })).toThrow('MLLP_SENDERS is required');
  expect(['127.0.0.1', '192.0.2.1'].map(allowedSenders({ MLLP_HOST: '::1' }))).toEqual([
    true,
    false,
  ]);
});

test('only listed addresses and networks may send', () => {
  const MLLP_SENDERS = ['192.0.2.7', '198.51.100.0/24', '2001:db8::/32'];
  const listed = ['192.0.2.7', '::ffff:192.0.2.7', '198.51.100.200', '2001:db8::1'];
  const others = ['192.0.2.8', '127.0.0.1', ''];
  const isAllowed = allowedSenders({ MLLP_HOST: '::', MLLP_SENDERS });
  expect([...listed, ...others].filter(isAllowed)).toEqual(listed);
});
