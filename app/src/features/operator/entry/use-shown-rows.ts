import type { SheetRow } from '@lab/core/api/results-entry';
import type { WorkingDraft } from '@lab/core/rules/working-draft';
import { useState } from 'react';

/** Leaves out the empty rows that the lab omits, but takes no row from under the operator's hands. */
export function useShownRows(rows: SheetRow[], { entries, conflicts }: WorkingDraft): SheetRow[] {
  const needless = rows.flatMap(({ key, omitted }) =>
    omitted && !entries.has(key) && !conflicts.has(key) ? key : [],
  );
  const [neverShown, setNeverShown] = useState(needless);
  const hidden = neverShown.filter((key) => needless.includes(key));
  if (hidden.length < neverShown.length) setNeverShown(hidden);
  return rows.filter(({ key }) => !hidden.includes(key));
}
