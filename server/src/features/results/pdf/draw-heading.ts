import type { Locale } from '@lab/core/api/fields';
import { spokenAge } from '@lab/core/rules/age';
import { dateIn } from '@lab/core/rules/calendar';
import { lastRevisedAt, resultsOf } from '@lab/core/rules/derive-report';
import { isOutOfRange } from '@lab/core/rules/flag';
import { formatNumericDate } from '@lab/core/rules/format';
import { inLanguage } from '@lab/core/rules/language';
import { REPORT_WORDS } from '../report-words';
import { BODY, localDate, localTime, SMALL, STRONG, type PrintedReport } from './printed-report';
import { fullWidth, LEFT, WIDTH, type Cell, type Paragraph, type Sheet } from './sheet';

const SECOND_COLUMN = LEFT + 322;
const MAX_NAMED_IN_SUMMARY = 8;
const FLASK = 'M12 8h6M13 8v5l-4.2 8q-.5 1.5 1 1.5h10.4q1.5 0 1-1.5L17 13V8M10.7 17.5h8.6';

const left = (...paragraphs: Paragraph[]): Cell => ({ x: LEFT, width: 306, paragraphs });
const right = (...paragraphs: Paragraph[]): Cell => ({
  x: SECOND_COLUMN,
  width: LEFT + WIDTH - SECOND_COLUMN,
  paragraphs,
});

function drawLetterhead(sheet: Sheet, { lab, locale }: PrintedReport): void {
  const top = sheet.y;
  sheet.doc.save().translate(LEFT, top).roundedRect(0, 0, 30, 30, 6).path(FLASK);
  sheet.doc.lineWidth(1).lineJoin('round').lineCap('round').stroke().restore();
  const licence = lab.licence && `${REPORT_WORDS[locale].licence} ${lab.licence}`;
  const name: Paragraph = [lab.name, { size: 12.5, weight: 'bold' }];
  sheet.write(
    { x: LEFT + 40, width: 272, paragraphs: [name, [licence, SMALL], [lab.notice, SMALL]] },
    { ...right([lab.address, BODY], [lab.phone, SMALL]), alignRight: true },
  );
  sheet.y = Math.max(sheet.y, top + 30) + 11;
  sheet.rule(1.5);
}

function ageText(locale: Locale, birthDate: string, onDate: string): string {
  const { count, unit } = spokenAge(birthDate, onDate);
  return count.toLocaleString(locale, { style: 'unit', unit, unitDisplay: 'long' });
}

function drawParticulars(sheet: Sheet, { report, locale }: PrintedReport): void {
  const words = REPORT_WORDS[locale];
  const { patient, publishedAt, takenAt, version } = report;
  const { ready, total } = report.progress;
  const partial = ready < total ? words.partialReport(ready, total) : words.moreToCome;
  const changedAt = lastRevisedAt(report);
  sheet.write(
    left([words.title, { size: 18, weight: 'bold' }]),
    right(
      [changedAt && `${words.correctedReport}, ${words.version} ${version}`, STRONG],
      [report.isPartial && partial, STRONG],
    ),
  );
  sheet.y += 10;
  const large = { size: 14, weight: 'bold' } as const;
  sheet.write(
    left([words.patient, SMALL], [patient.name, large]),
    right(
      [`${words.orderOf} ${localDate(report, report.orderedAt)}`, SMALL],
      [words.number(report.orderNumber), large],
    ),
  );

  const age = ageText(locale, patient.birthDate, dateIn(report.timezone, takenAt));
  const label = { ...BODY, muted: true };
  for (const [fact, value, event, at] of [
    [words.birthDate, formatNumericDate(patient.birthDate), words.taken, takenAt],
    [words.sex, words.sexes[patient.sex], words.published, publishedAt],
    [words.age, `${age} ${words.atSampling}`, words.changed, changedAt],
  ]) {
    sheet.y += 3.5;
    sheet.write(
      left([fact, label]),
      { x: LEFT + 88, width: 218, paragraphs: [[value, BODY]] },
      right([at && event, label]),
      { ...right([at && localTime(report, at), BODY]), alignRight: true },
    );
  }
}

function drawSummary(sheet: Sheet, { report, locale }: PrintedReport): void {
  const words = REPORT_WORDS[locale];
  const results = resultsOf(report);
  const outside = results.filter(isOutOfRange);
  if (outside.length === 0) return;
  const names = outside
    .slice(0, MAX_NAMED_IN_SUMMARY)
    .map(({ name, nameEn }) => inLanguage(locale, name, nameEn));
  if (outside.length > names.length) names.push(words.andMore(outside.length - names.length));
  sheet.write(
    fullWidth(
      [words.outOfRange(outside.length, results.length), STRONG],
      [names.join('; '), BODY],
      [outside.some(({ marks }) => marks.includes('critical')) && words.critical, STRONG],
    ),
  );
  sheet.y += 10;
}

export function drawHeading(sheet: Sheet, printed: PrintedReport): void {
  drawLetterhead(sheet, printed);
  sheet.y += 16;
  drawParticulars(sheet, printed);
  sheet.y += 14;
  drawSummary(sheet, printed);
}
