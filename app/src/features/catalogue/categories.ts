import type { IndexedTest } from '@lab/core/api/catalogue-download';

/** Stands in an address for the tests that the lab gave no category. */
export const UNCATEGORISED = '-';

interface Category {
  name: string;
  nameEn: string | null;
  count: number;
}

export const categoryOf = (test: IndexedTest): string => test.category ?? UNCATEGORISED;

/** In the order of their most ordered tests. */
export function categoriesOf(tests: IndexedTest[]): Category[] {
  const categories = new Map<string, Category>();
  for (const test of tests) {
    const name = categoryOf(test);
    const category = categories.get(name) ?? { name, nameEn: null, count: 0 };
    category.nameEn ??= test.categoryEn;
    category.count++;
    categories.set(name, category);
  }
  const isRest = ({ name }: Category): number => Number(name === UNCATEGORISED);
  return [...categories.values()].sort((a, b) => isRest(a) - isRest(b));
}
