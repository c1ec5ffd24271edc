import type { User } from '@lab/core/api/account';
import { proxy, ref } from 'valtio';
import { resetAccountState, restoreAccountState } from './account-state';
import { openQueryCache } from './query-cache';
import { dropAllFiles } from './storage/saved-files';
import { stores } from './storage/stores';

interface Account {
  token: string;
  user: User;
}

export const session = proxy({
  account: null as Account | null,
  cache: ref(openQueryCache({ mayStore: false })),
});

// An operator sees many patients' data, so only their token is ever stored.
const mayStore = (user: User | undefined): boolean => user?.role === 'patient';

function switchTo(account: Account | null): void {
  session.cache.close();
  session.cache = ref(openQueryCache({ mayStore: mayStore(account?.user) }));
  session.account = account && ref(account);
}

async function wipeDevice(): Promise<void> {
  resetAccountState();
  await Promise.all([stores.token.clear(), stores.personal.clear(), dropAllFiles()]);
}

export async function beginSession({ token, user }: Account): Promise<void> {
  // A kill in the middle of the last sign-out may have left something behind.
  await wipeDevice();
  if (mayStore(user)) {
    await stores.personal.write('user', user);
    await restoreAccountState();
  }
  await stores.token.write('token', token);
  switchTo({ token, user });
}

/** Forgets the account: its token, cached answers, cart and downloaded files. */
export async function endSession(): Promise<void> {
  switchTo(null);
  await wipeDevice();
}

/** Continues the last launch's session. A patient's needs no network. */
export async function restoreSession(fetchUser: (token: string) => Promise<User>): Promise<void> {
  const [token, patient] = await Promise.all([
    stores.token.read<string>('token'),
    stores.personal.read<User>('user'),
  ]);
  if (!token) return;
  if (patient) {
    await restoreAccountState();
    return switchTo({ token, user: patient });
  }
  // iOS keeps a token through a reinstall, which must not be a way around the app lock.
  const user = await fetchUser(token).catch(() => undefined);
  if (user?.role === 'operator') switchTo({ token, user });
}

/** Takes the server's newer word on the signed-in user. */
export async function updateUser(user: User): Promise<void> {
  const { account } = session;
  if (account?.user.id !== user.id || JSON.stringify(account.user) === JSON.stringify(user)) return;
  if (account.user.role !== user.role) return beginSession({ ...account, user });
  session.account = ref({ ...account, user });
  if (mayStore(user)) await stores.personal.write('user', user);
}
