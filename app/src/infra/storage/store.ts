import { pack, unpack } from './format';
import { takeTurns } from './take-turns';

/** JSON values by key. What can't be read counts as absent. */
export interface Store {
  read: <Value>(key: string) => Promise<Value | undefined>;
  /** False if the device could not keep it. The older value is then gone too. */
  write: (key: string, value: unknown) => Promise<boolean>;
  clear: () => Promise<void>;
}

/** Where a platform keeps text. */
export interface Shelf {
  get: (key: string) => Promise<string | null | undefined> | string | null | undefined;
  set: (key: string, text: string) => Promise<void> | void;
  remove: (key: string) => Promise<void> | void;
  clear: () => Promise<void> | void;
}

/** A full disk or a browser that forbids storage must not stop the app, so nothing here throws. */
export function createStore(shelf: Shelf): Store {
  const inTurn = takeTurns();
  return {
    read: <Value>(key: string) =>
      inTurn(async () => {
        const text = await shelf.get(key);
        return text ? (unpack(text, key) as Value) : undefined;
      }, undefined),
    write: (key, value) =>
      inTurn(async () => {
        try {
          await shelf.set(key, pack(value));
          return true;
        } catch {
          // The older value may hold a result that has since been withdrawn.
          await shelf.remove(key);
          return false;
        }
      }, false),
    clear: () => inTurn(() => shelf.clear(), undefined),
  };
}
