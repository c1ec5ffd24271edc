// Outside the screen's state, so that a keystroke redraws only the field and the results.
import { proxy, useSnapshot } from 'valtio';

const search = proxy({ query: '' });

// Without `sync`, a controlled field loses its caret position.
export const useSearchQuery = (): string => useSnapshot(search, { sync: true }).query;

export function setSearchQuery(query: string): void {
  search.query = query;
}
