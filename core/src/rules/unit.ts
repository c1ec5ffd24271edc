// Case is kept, since G/L and g/L are different units. Only the litre is written both ways.
const spelling = (unit: string): string =>
  unit
    .replace(/\s/g, '')
    .replace(/\u00b5/g, '\u03bc')
    .replace(/L$/, 'l');

export const isSameUnit = (a: string, b: string): boolean => a === b || spelling(a) === spelling(b);

/** Whether the analyte lists this spelling of its unit. Nothing is ever converted. */
export function isUnitOf(
  analyte: { unit: string; unitEn: string | null; unitAliases: readonly string[] },
  unit: string,
): boolean {
  return [analyte.unit, analyte.unitEn, ...analyte.unitAliases].some(
    (listed) => listed !== null && isSameUnit(listed, unit),
  );
}
