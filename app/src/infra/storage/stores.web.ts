import { clear, createStore as openDatabase, del, get, set } from 'idb-keyval';
import { createStore, type Shelf } from './store';
import { tabShelf } from './tab-shelf';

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
