import type { Place } from '../findings';

/** A `covered` cell lies under a merged one that starts to its left. */
export type CellType = 'text' | 'number' | 'date' | 'covered';

export interface SheetLine extends Place {
  cells: readonly string[];
  /** The type of each cell, where the file records one. */
  types?: readonly CellType[];
  /** Why the cells can't be trusted. */
  damage?: string;
}

/** A table of text, whatever file it came from. */
export interface Sheet {
  /** In batches, since a promise for each of millions of lines costs more than reading them. */
  batches: AsyncIterable<SheetLine[]> | Iterable<SheetLine[]>;
  decimalComma: boolean;
  notes?: string[];
}
