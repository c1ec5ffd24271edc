import { clear, createStore as openDatabase, del, get, set } from 'idb-keyval';
import { createStore, type Shelf } from './store';

// A tab may hold as little as 2.5 million characters. A long history must leave room for the cart.
const MAX_TAB_VALUE_LENGTH = 2_000_000;

/** A browser may be shared, so what is personal lasts only as long as the tab. */
const tabShelf = (prefix: string): Shelf => ({
  get: (key) => sessionStorage.getItem(prefix + key),
  set(key, text) {
    if (text.length > MAX_TAB_VALUE_LENGTH) throw new RangeError('Too large for the tab');
    sessionStorage.setItem(prefix + key, text);
  },
  remove: (key) => sessionStorage.removeItem(prefix + key),
  clear() {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(prefix)) sessionStorage.removeItem(key);
    }
  },
});

function pageShelf(): Shelf {
  const texts = new Map<string, string>();
  return {
    get: (key) => texts.get(key),
    set: (key, text) => void texts.set(key, text),
    remove: (key) => void texts.delete(key),
    clear: () => texts.clear(),
  };
}

const database = openDatabase('lab', 'public');

export const stores = {
  token: createStore(tabShelf('session.')),
  // These tokens still work, so the next person at this browser must not find them.
  signOuts: createStore(pageShelf()),
  personal: createStore(tabShelf('personal.')),
  public: createStore({
    get: (key) => get<string>(key, database),
    set: (key, text) => set(key, text, database),
    remove: (key) => del(key, database),
    clear: () => clear(database),
  }),
};
