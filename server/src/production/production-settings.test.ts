import { readSettings } from '../infra/settings';
import { productionSettings } from './production-settings';

const complete = {
  DATABASE_URL: 'postgres://lab@db.example/lab',
  AUTH_SECRET: '6f1ed002ab5595859014ebf0951522d9',
  SMTP_URL: 'smtp://mail.example:587',
  MAIL_FROM: 'Lab <lab@lab.example>',
  SMS_GATEWAY_ADDRESS: '{phone}@sms.example.com',
  LAB_NAME: 'Lab',
  SUPPORT_PHONE: '+7 000 000-00-00',
  FEEDBACK_EMAIL: 'feedback@lab.example',
};

const read = (environment) => () => readSettings(productionSettings, environment);

test('eight settings are enough', () => {
  expect(read({ ...complete, PORT: '' })()).toMatchObject({
    PORT: 3000,
    REQUESTS_PER_MINUTE: 2000,
    CODES_PER_ADDRESS_HOUR: 100,
  });
});

test.each(Object.keys(complete))('with nothing set, the message names %s', (name) => {
  expect(read({})).toThrow(`${name}: is required`);
});

test.each([
  ['AUTH_SECRET', 'development'],
  ['AUTH_SECRET', 'a'.repeat(64)],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'mail.example:587'],
  ['SMS_GATEWAY_ADDRESS', 'all@sms.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['FCM_SERVICE_ACCOUNT_FILE', 'package.json'],
  ['APNS_KEY_FILE', 'missing.p8'],
])('%s=%s is refused by name', (name, value) => {
  expect(read({ ...complete, [name]: value })).toThrow(`${name}: `);
});

test('half of the APNs settings are not enough', () => {
  expect(read({ ...complete, APNS_KEY_ID: 'KEY' })).toThrow('APNS_TOPIC: is required');
});
