import type { Report } from '@lab/core/api/results';
import { dateIn } from '@lab/core/rules/calendar';
import { resultsOf } from '@lab/core/rules/derive-report';
import { inLanguage } from '@lab/core/rules/language';
import { previousFinder } from '@lab/core/rules/result-history';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { allCities } from '../cities/cities';
import { labName } from '../lab/lab-name';
import { readOrder } from '../orders/read-orders';
import { earlierReports } from './earlier-reports';
import type { PrintedReport } from './pdf/printed-report';

/** Only numbers: an earlier text answer can be longer than the report itself. */
function previousNumbers(earlier: Report[], report: Report): PrintedReport['previous'] {
  const previousOf = previousFinder(earlier, report);
  const dates = new Map(earlier.map((each) => [each.orderId, dateIn(each.timezone, each.takenAt)]));
  const previous: PrintedReport['previous'] = new Map();
  for (const result of resultsOf(report)) {
    const before = previousOf(result);
    const date = before && dates.get(before.orderId);
    if (date && before.value !== null) previous.set(result.key, { display: before.display, date });
  }
  return previous;
}

export async function printReport(
  deps: Deps,
  actor: Actor,
  report: Report,
): Promise<{ filename: string; content: Buffer }> {
  const { locale } = actor;
  const { LAB_LICENCE, LAB_NOTICE = null, LAB_NOTICE_EN, SUPPORT_PHONE } = deps.settings;
  const [{ office, cityId }, cities, earlier] = await Promise.all([
    readOrder(deps.db, report.orderId),
    allCities(deps),
    earlierReports(deps, actor, report, resultsOf(report)),
  ]);
  const city = cities.get(cityId);
  const street = inLanguage(locale, office.address, office.addressEn);
  const pdf = await deps.workers.run('renderReportPdf', {
    locale,
    report,
    previous: previousNumbers(earlier, report),
    lab: {
      name: labName(deps.settings, locale),
      licence: LAB_LICENCE,
      notice: inLanguage(locale, LAB_NOTICE, LAB_NOTICE_EN),
      address: city ? `${inLanguage(locale, city.name, city.nameEn)}, ${street}` : street,
      phone: SUPPORT_PHONE,
    },
    createdAt: deps.now(),
  });
  return { filename: `results-${report.orderNumber}.pdf`, content: Buffer.from(pdf) };
}
