import { refusal } from '../../support/client';
import { useLab } from '../../support/lab';

const lab = useLab({ settings: { REQUESTS_PER_MINUTE: '20', TRUSTED_PROXIES: '127.0.0.1' } });

test('each client behind a trusted proxy has its own cap on requests', async () => {
  const from = (address) => lab.guest.get('/cities').set('x-forwarded-for', address);
  for (let sent = 0; sent < 20; sent++) await from('203.0.113.1').expect(200);
  const { body, headers } = await from('203.0.113.2, 203.0.113.1').expect(429);
  expect(body).toMatchObject({
    error: 'too_many_requests',
    message: 'At most 20 requests a minute',
  });
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  await from('203.0.113.2').expect(200);
});

test('a body over 1 MiB is refused', async () => {
  const pending = lab.guest.post('/auth/code', { phone: '7'.repeat(1024 * 1024) });
  expect(await refusal(pending)).toBe('413 too_large');
});

test('personal answers are not stored, and carry the security headers', async () => {
  const { headers } = await (await lab.signIn()).get('/me').expect(200);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.any(String),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
});
