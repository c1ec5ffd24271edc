import type { Locale } from '@lab/core/api/fields';
import type { NotPerformed, Reading, Result } from '@lab/core/api/results';
import { shownFlag } from '@lab/core/rules/flag';
import { inLanguage } from '@lab/core/rules/language';
import { rangeText } from '@lab/core/rules/range-text';
import { resultText } from '@lab/core/rules/result-text';
import { REPORT_WORDS } from '../report-words';
import { BODY, localDate, localTime, STRONG, type PrintedReport } from './printed-report';
import { heightOf, LEFT, WIDTH, type Paragraph, type Sheet } from './sheet';

const PADDING = 10;

function readingText(locale: Locale, reading: Reading): string {
  const { columns, flags } = REPORT_WORDS[locale];
  const { unit, unitEn, range } = reading;
  const flag = shownFlag(reading);
  const details = [
    range && `${columns.range.toLowerCase()} ${rangeText(locale, range)}`,
    flag !== 'none' && flags[flag].toLowerCase(),
  ].filter(Boolean);
  const value = `${resultText(locale, reading)} ${inLanguage(locale, unit, unitEn)}`.trim();
  return details.length > 0 ? `${value} (${details.join(', ')})` : value;
}

/** One note for each time that the lab corrected the report, oldest first. */
function correctionNotes({ report, locale }: PrintedReport): Paragraph[][] {
  const words = REPORT_WORDS[locale];
  const notes = new Map<string, Paragraph[]>();
  const items = report.groups.flatMap((group): (Result | NotPerformed)[] => [
    ...group.results,
    ...group.notPerformed,
  ]);
  for (const item of items.filter(({ corrections }) => corrections.length > 0)) {
    const name = inLanguage(locale, item.name, item.nameEn);
    let became = 'display' in item ? readingText(locale, item) : words.notPerformed.toLowerCase();
    for (const { at, reason, was } of item.corrections) {
      const note = notes.get(at + reason) ?? [
        [words.correction(localTime(report, at)), STRONG],
        [reason && `${words.reason}: ${reason}`, BODY],
      ];
      const before = readingText(locale, was);
      note.push([`${name}: ${words.wasAndIs(before, became)}.`, BODY]);
      notes.set(at + reason, note);
      became = before;
    }
  }
  return [...notes.keys()].sort().map((key) => notes.get(key) ?? []);
}

function drawBoxed(sheet: Sheet, paragraphs: Paragraph[]): void {
  const band = sheet.layOut([{ x: LEFT + PADDING, width: WIDTH - 2 * PADDING, paragraphs }]);
  const height = heightOf(band) + 2 * PADDING;
  sheet.y += 12;
  sheet.keepTogether(height);
  if (sheet.y + height <= sheet.bottom) {
    sheet.doc.roundedRect(LEFT, sheet.y, WIDTH, height, 6).lineWidth(0.8).stroke('black');
  }
  sheet.y += PADDING;
  sheet.draw(band);
  sheet.y += PADDING;
}

export function drawChanges(sheet: Sheet, printed: PrintedReport): void {
  const { report, locale } = printed;
  for (const note of correctionNotes(printed)) drawBoxed(sheet, note);
  if (!report.withdrawnAt) return;
  const date = localDate(report, report.withdrawnAt);
  drawBoxed(sheet, [[REPORT_WORDS[locale].withdrawal(date), BODY]]);
}
