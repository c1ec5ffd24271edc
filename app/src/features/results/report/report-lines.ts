import type { NotPerformed, ReportGroup, ReportItem, Result } from '@lab/core/api/results';

type Named = Pick<ReportItem, 'name' | 'nameEn'>;

export type Entry = { key: string } & (
  | { kind: 'result'; result: Result; test: Named | null }
  | { kind: 'notPerformed'; item: NotPerformed }
  | { kind: 'awaited'; item: Named; expectedOn: string | null }
  | { kind: 'veil' }
);

export type Line =
  | (Entry & { first: boolean; last: boolean })
  | { kind: 'heading'; key: string; test: Named | null };

const testOf = ({ name, nameEn }: ReportGroup): Named | null =>
  name === null ? null : { name, nameEn };

function overlap(a: Named, b: Named): boolean {
  const [one, other] = [a.name.toLowerCase(), b.name.toLowerCase()];
  return one.includes(other) || other.includes(one);
}

function entriesOf(group: ReportGroup): Entry[] {
  const { results, notPerformed, awaited, expectedOn } = group;
  const test = testOf(group);
  const settled = results.length + notPerformed.length;
  if (test && settled === 0)
    return [{ kind: 'awaited', key: `test ${group.testId}`, item: test, expectedOn }];
  const isAlone = settled + awaited.length === 1;
  return [
    ...results.map((result): Entry => ({
      kind: 'result',
      key: result.key,
      result,
      test: isAlone && test && !overlap(test, result) ? test : null,
    })),
    ...notPerformed.map((item): Entry => ({ kind: 'notPerformed', key: item.key, item })),
    ...awaited.map((item): Entry => ({ kind: 'awaited', key: item.key, item, expectedOn })),
  ];
}

const card = (entries: Entry[]): Line[] =>
  entries.map((entry, index) => ({
    ...entry,
    first: index === 0,
    last: index === entries.length - 1,
  }));

/** Tests of one line share a card, and each panel has its own under a heading. */
function cardsOf(groups: ReportGroup[]): Line[] {
  const singles: Entry[] = [];
  const panels: Line[] = [];
  for (const group of groups) {
    const entries = entriesOf(group);
    if (entries.length === 1) singles.push(...entries);
    else
      panels.push(
        { kind: 'heading', key: `test ${group.testId}`, test: testOf(group) },
        ...card(entries),
      );
  }
  return [
    ...card(singles.filter(({ kind }) => kind !== 'awaited')),
    ...panels,
    ...card(singles.filter(({ kind }) => kind === 'awaited')),
  ];
}

/** A report as the rows of one list. The veil comes first, where a long panel can't bury it. */
export function reportLines(groups: ReportGroup[], veilLifted: boolean): Line[] {
  const sensitive = groups.filter((group) => group.sensitive);
  return [
    ...card(sensitive.length > 0 ? [{ kind: 'veil', key: 'veil' }] : []),
    ...cardsOf(veilLifted ? sensitive : []),
    ...cardsOf(groups.filter((group) => !group.sensitive)),
  ];
}
