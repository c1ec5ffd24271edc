import { proxy, snapshot, subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';
import { stores } from './storage/stores';

const STORE_KEY = 'state';

const reloads = new Map<string, () => void>();
// Null while nothing may be stored: before sign-in, and for an operator.
let saved: Record<string, object> | null = null;

/**
 * valtio state of the signed-in account, such as the cart. It is ready before the first screen,
 * outlives a restart, and returns to `initial` when the session ends. JSON values only.
 */
export function accountState<State extends object>(name: string, initial: State): State {
  const load = (): State => deepClone({ ...initial, ...saved?.[name] });
  const state = proxy(load());
  reloads.set(name, () => {
    for (const key of Object.keys(state)) Reflect.deleteProperty(state, key);
    Object.assign(state, load());
  });
  subscribe(state, () => {
    if (!saved) return;
    saved = { ...saved, [name]: snapshot<object>(state) };
    void stores.personal.write(STORE_KEY, saved);
  });
  return state;
}

export async function restoreAccountState(): Promise<void> {
  saved = (await stores.personal.read(STORE_KEY)) ?? {};
  for (const reload of reloads.values()) reload();
}

export function resetAccountState(): void {
  saved = null;
  for (const reload of reloads.values()) reload();
}
