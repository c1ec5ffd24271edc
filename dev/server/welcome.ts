import { networkInterfaces } from 'node:os';
import { withoutPassword } from '@lab/server/infra/database';
import QRCode from 'qrcode';
import { SAMPLE_OPERATOR, SAMPLE_PATIENT } from '../sample/accounts';
import { databaseUrl } from './local-database';

const NO_ROADS = `No roads are imported, so the app draws routes as straight lines. For real ones,
run "npm run lab -- import roads FILE.osm.pbf" with this DATABASE_URL, and start again.`;

const wifiAddress = (): string =>
  Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1';

/** Where things are, and whom to sign in as. */
export async function welcome(
  ports: { api: number; app?: number },
  straightRoutes: boolean,
): Promise<string> {
  const api = `http://localhost:${ports.api}`;
  const phone = `exp://${wifiAddress()}:${ports.app}`;
  const app = ports.app
    ? [
        await QRCode.toString(phone, { type: 'terminal', small: true }),
        `App in a browser  http://localhost:${ports.app}`,
        `App on a phone    ${phone} (scan the code with Expo Go)`,
      ]
    : [];
  return [
    '',
    ...app,
    `Server            ${api}`,
    `Codes and mail    ${api}/dev/inbox (and here)`,
    `Sample patient    ${SAMPLE_PATIENT}`,
    `Sample operator   ${SAMPLE_OPERATOR}`,
    `DATABASE_URL      ${withoutPassword(databaseUrl)}`,
    ...(straightRoutes ? ['', NO_ROADS] : []),
    '',
  ].join('\n');
}
