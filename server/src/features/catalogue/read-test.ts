import type { getTest, TestSummary, TestTexts } from '@lab/core/api/catalogue';
import type { ResponseOf } from '@lab/core/api/endpoint';
import { notFound } from '../../http/api-error';
import type { Deps } from '../../infra/deps';
import { readAnalytesOfTest } from './read-analytes';
import { todaysPrices, withPrice } from './todays-prices';

type TestRow = Omit<TestSummary, 'analyteIds'> & TestTexts & { retired: boolean };

/** A retired test can still be read, since old orders name it. It has no price. */
export async function readTest(
  deps: Deps,
  id: string,
  cityId?: string,
): Promise<ResponseOf<typeof getTest>> {
  const [prices, test, measured] = await Promise.all([
    todaysPrices(deps, cityId),
    deps.db<TestRow>('tests').where({ id }).first(),
    readAnalytesOfTest(deps.db, { testId: id }),
  ]);
  if (!test) throw notFound();
  const analytes = measured.map((analyte) => ({
    ...analyte,
    testId: id,
    ranges: analyte.ranges.map((range) => ({ ...range, analyteId: analyte.id })),
  }));
  return withPrice({ ...test, analytes, analyteIds: analytes.map((each) => each.id) }, prices);
}
