import { signOut } from '@lab/core/api/auth';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ApiError } from './api-error';
import { sendRequest } from './send-request';
import { stores } from './storage/stores';

const STORE_KEY = 'sign-outs';

const untold = async (): Promise<string[]> => (await stores.signOuts.read(STORE_KEY)) ?? [];

/** True once the server no longer knows the token. */
const tell = (server: string, token: string): Promise<boolean> =>
  sendRequest(
    server,
    signOut,
    { headers: { authorization: `Bearer ${token}` } },
    { read: () => Promise.resolve(true) },
  ).catch(({ status }: ApiError) => status === 401);

async function tellEach(server: string, tokens: string[]): Promise<void> {
  for (const token of tokens) {
    if (!(await tell(server, token))) return;
    const rest = (await untold()).filter((other) => other !== token);
    await (rest.length > 0 ? stores.signOuts.write(STORE_KEY, rest) : stores.signOuts.clear());
  }
}

/** Ends a session on the server, and with it this device's pushes: now, or once it answers. */
export async function signOutOnServer(server: string, token: string): Promise<void> {
  await stores.signOuts.write(STORE_KEY, [...(await untold()), token]);
  await tellEach(server, [token]);
}

/** Repeats the sign-outs that the server missed: at launch, on reconnecting and on returning. */
export function watchSignOuts(server: string): () => void {
  const retry = (worthTrying: boolean): void => {
    if (worthTrying) void untold().then((tokens) => tellEach(server, tokens));
  };
  retry(true);
  const stops = [onlineManager.subscribe(retry), focusManager.subscribe(retry)];
  return () => stops.forEach((stop) => stop());
}
