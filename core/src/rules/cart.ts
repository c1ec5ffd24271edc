import type { TestSummary } from '../api/catalogue';
import { addDays } from './calendar';

type Measuring = Pick<TestSummary, 'analyteIds'>;

/** Another chosen test that measures all that this one does. Of two alike, the first stands. */
export function panelHolding<Test extends Measuring>(
  test: Test,
  chosen: readonly Test[],
): Test | undefined {
  if (test.analyteIds.length === 0) return undefined;
  return chosen.find(
    (panel, place) =>
      (panel.analyteIds.length > test.analyteIds.length || place < chosen.indexOf(test)) &&
      test.analyteIds.every((id) => panel.analyteIds.includes(id)),
  );
}

/** The day by which the slowest test is due. */
export const resultsDueOn = (
  sampleDate: string,
  tests: readonly Pick<TestSummary, 'turnaroundDays'>[],
): string => addDays(sampleDate, Math.max(0, ...tests.map((test) => test.turnaroundDays)));
