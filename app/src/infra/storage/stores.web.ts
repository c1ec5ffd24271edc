import { clear, createStore as openDatabase, del, get, set } from 'idb-keyval';
import { createStore, type Shelf } from './store';

/** A browser may be shared, so what is personal lasts only as long as the tab. */
const tabShelf = (prefix: string): Shelf => ({
  get: (key) => sessionStorage.getItem(prefix + key),
  set: (key, text) => sessionStorage.setItem(prefix + key, text),
  remove: (key) => sessionStorage.removeItem(prefix + key),
  clear() {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(prefix)) sessionStorage.removeItem(key);
    }
  },
});

const database = openDatabase('lab', 'public');

export const stores = {
  token: createStore(tabShelf('session.')),
  personal: createStore(tabShelf('personal.')),
  public: createStore({
    get: (key) => get<string>(key, database),
    set: (key, text) => set(key, text, database),
    remove: (key) => del(key, database),
    clear: () => clear(database),
  }),
};
