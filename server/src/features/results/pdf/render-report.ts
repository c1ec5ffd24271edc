import { buffer } from 'node:stream/consumers';
import { formatNumericDate } from '@lab/core/rules/format';
import { DateTime } from 'luxon';
import { REPORT_WORDS } from '../report-words';
import { drawChanges } from './draw-changes';
import { drawHeading } from './draw-heading';
import { drawTable } from './draw-table';
import { reportFonts } from './fonts';
import { SMALL, SMALL_STRONG, type PrintedReport } from './printed-report';
import { fullWidth, heightOf, LEFT, Sheet, type Band } from './sheet';

const FOOTER_GAP = 7;

function footerOf(sheet: Sheet, { report, locale }: PrintedReport, pageText = ''): Band {
  const words = REPORT_WORDS[locale];
  const { patient, orderNumber, version } = report;
  const identity = [
    `${patient.name}, ${formatNumericDate(patient.birthDate)}`,
    `${words.order} ${words.number(orderNumber)}`,
    `${words.version} ${version}`,
  ];
  const offset = DateTime.fromISO(report.takenAt, { zone: report.timezone }).toFormat('Z');
  const text = [identity.join(' · '), words.legend(offset), words.noDiagnosis].join('\n');
  return sheet.layOut([
    { x: LEFT, width: 436, paragraphs: [[text, SMALL]] },
    { ...fullWidth([pageText, SMALL_STRONG]), alignRight: true },
  ]);
}

function drawFooters(sheet: Sheet, printed: PrintedReport): void {
  const top = sheet.bottom + FOOTER_GAP;
  const { count } = sheet.doc.bufferedPageRange();
  sheet.bottom = Infinity;
  for (let page = 0; page < count; page += 1) {
    sheet.doc.switchToPage(page);
    sheet.y = top;
    sheet.rule(0.8);
    sheet.y += FOOTER_GAP;
    sheet.draw(footerOf(sheet, printed, REPORT_WORDS[printed.locale].page(page + 1, count)));
  }
}

export function renderReportPdf(
  printed: PrintedReport,
  fonts = reportFonts(),
): Promise<Uint8Array> {
  const { report, locale, lab, createdAt } = printed;
  const words = REPORT_WORDS[locale];
  const title = `${words.title} ${words.number(report.orderNumber)}`;
  const sheet = new Sheet(fonts, {
    lang: locale,
    displayTitle: true,
    info: { Title: title, Author: lab.name, CreationDate: createdAt },
  });
  sheet.bottom -= heightOf(footerOf(sheet, printed)) + 2 * FOOTER_GAP;

  drawHeading(sheet, printed);
  drawTable(sheet, printed);
  drawChanges(sheet, printed);
  drawFooters(sheet, printed);
  sheet.doc.end();
  return buffer(sheet.doc);
}
