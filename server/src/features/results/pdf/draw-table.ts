import type { ReportGroup, ReportItem, Result } from '@lab/core/api/results';
import { dateIn } from '@lab/core/rules/calendar';
import { isOutOfRange, shownFlag } from '@lab/core/rules/flag';
import { formatDecimal, formatNumericDate } from '@lab/core/rules/format';
import { inLanguage } from '@lab/core/rules/language';
import { rangeText } from '@lab/core/rules/range-text';
import { resultText } from '@lab/core/rules/result-text';
import { REPORT_WORDS } from '../report-words';
import { BODY, SMALL, SMALL_STRONG, STRONG, type PrintedReport } from './printed-report';
import { fullWidth, heightOf, LEFT, type Cell, type Paragraph, type Sheet } from './sheet';

const COLUMNS = {
  name: { x: LEFT, width: 146 },
  value: { x: LEFT + 150, width: 80, alignRight: true },
  flag: { x: LEFT + 244, width: 80 },
  unit: { x: LEFT + 330, width: 56 },
  range: { x: LEFT + 391, width: 76 },
  previous: { x: LEFT + 471, width: 52, alignRight: true },
};
type Column = keyof typeof COLUMNS;

const PADDING = 5;
// A longer answer is printed under its row, across the page.
const MAX_LENGTH_IN_CELL = 40;

interface Row {
  cells: Cell[];
  notes: Paragraph[];
}

const cell = (column: Column, ...paragraphs: Paragraph[]): Cell => ({
  ...COLUMNS[column],
  paragraphs,
});

function resultRow({ locale, previous }: PrintedReport, result: Result, test: Paragraph): Row {
  const words = REPORT_WORDS[locale];
  const { range, conditionalRanges, comment } = result;
  const outside = isOutOfRange(result);
  const emphasis = outside ? STRONG : BODY;
  const shown = resultText(locale, result);
  const isLong = shown.length > MAX_LENGTH_IN_CELL;
  const value: Paragraph = [shown, { ...emphasis, size: result.value === null ? BODY.size : 11 }];
  const expected = inLanguage(locale, result.expectedText, result.expectedTextEn);
  const noRange = conditionalRanges.length > 0 ? words.seeBelow : words.noRange;
  const before = previous.get(result.key);
  return {
    cells: [
      cell('name', [inLanguage(locale, result.name, result.nameEn), emphasis], test, [
        result.method,
        SMALL,
      ]),
      cell('value', isLong ? [words.seeBelow, SMALL] : value, [
        result.corrections.length > 0 && `${words.corrected}*`,
        SMALL_STRONG,
      ]),
      cell(
        'flag',
        [words.flags[shownFlag(result)], { ...emphasis, size: 9, boxed: outside }],
        ...result.marks.map((mark): Paragraph => [words.marks[mark], SMALL_STRONG]),
      ),
      cell('unit', [inLanguage(locale, result.unit, result.unitEn) || '—', BODY]),
      cell(
        'range',
        [(!range || result.value === null) && expected, BODY],
        range ? [rangeText(locale, range), BODY] : [!expected && noRange, { ...BODY, muted: true }],
        [range && inLanguage(locale, range.condition, range.conditionEn), SMALL],
      ),
      cell(
        'previous',
        [before ? formatDecimal(locale, before.display) : '—', BODY],
        [before && formatNumericDate(before.date), SMALL],
      ),
    ],
    notes: [
      [isLong && shown, BODY],
      [conditionalRanges.length > 0 && words.conditionalRanges, SMALL],
      ...conditionalRanges.map((each): Paragraph => {
        const condition = inLanguage(locale, each.condition, each.conditionEn);
        return [`${condition}: ${rangeText(locale, each)}`, SMALL];
      }),
      [comment && `${words.comment}: ${comment}`, SMALL],
    ],
  };
}

const isSingle = ({ testId, results, notPerformed, awaited }: ReportGroup): boolean =>
  testId !== null && results.length + notPerformed.length + awaited.length === 1;

function rowsOf(printed: PrintedReport, group: ReportGroup): Row[] {
  const { locale, report, createdAt } = printed;
  const words = REPORT_WORDS[locale];
  const testOf = ({ name }: ReportItem): Paragraph => [
    isSingle(group) && name !== group.name && inLanguage(locale, group.name, group.nameEn),
    SMALL,
  ];
  const withoutValue = (item: ReportItem, ...paragraphs: Paragraph[]): Row => ({
    cells: [
      cell('name', [inLanguage(locale, item.name, item.nameEn), BODY], testOf(item)),
      { x: COLUMNS.flag.x, width: 279, paragraphs },
    ],
    notes: [],
  });
  const due =
    group.expectedOn && group.expectedOn >= dateIn(report.timezone, createdAt)
      ? words.expectedOn(formatNumericDate(group.expectedOn))
      : words.awaited;
  return [
    ...group.results.map((result) => resultRow(printed, result, testOf(result))),
    ...group.notPerformed.map((item) =>
      withoutValue(item, [words.notPerformed, BODY], [item.reason, SMALL]),
    ),
    ...group.awaited.map((item) => withoutValue(item, [due, { ...BODY, muted: true }])),
  ];
}

function drawColumnNames(sheet: Sheet, { locale }: PrintedReport): void {
  const names = Object.entries(REPORT_WORDS[locale].columns) as [Column, string][];
  sheet.rule(0.8);
  sheet.y += PADDING;
  sheet.write(...names.map(([column, name]) => cell(column, [name, STRONG])));
  sheet.y += PADDING;
  sheet.rule(0.8);
}

/** A title stays on the page of its first row. */
function drawRow(sheet: Sheet, { cells, notes }: Row, title?: string): void {
  const heading = sheet.layOut([fullWidth([title, STRONG])]);
  const bands = [sheet.layOut(cells), sheet.layOut([fullWidth(...notes)])];
  const padding = PADDING * (title ? 5 : 2);
  sheet.keepTogether([heading, ...bands].reduce((sum, band) => sum + heightOf(band), padding));
  if (title) {
    sheet.y += 2 * PADDING;
    sheet.draw(heading);
    sheet.y += PADDING;
    sheet.rule(0.5, '#999999');
  }
  sheet.y += PADDING;
  for (const band of bands) sheet.draw(band);
  sheet.y += PADDING;
  sheet.rule(0.5, '#999999');
}

export function drawTable(sheet: Sheet, printed: PrintedReport): void {
  const { locale, report } = printed;
  if (report.groups.length === 0) return;
  drawColumnNames(sheet, printed);
  sheet.onNewPage = () => drawColumnNames(sheet, printed);
  // Tests of one value need no title, and come first so as not to pass for part of a panel.
  for (const group of report.groups.filter(isSingle)) {
    for (const row of rowsOf(printed, group)) drawRow(sheet, row);
  }
  for (const group of report.groups.filter((each) => !isSingle(each))) {
    const title = inLanguage(locale, group.name, group.nameEn) ?? REPORT_WORDS[locale].otherValues;
    for (const [index, row] of rowsOf(printed, group).entries()) {
      drawRow(sheet, row, index === 0 ? title : undefined);
    }
  }
  sheet.onNewPage = undefined;
}
