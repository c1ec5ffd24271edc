import type { Office } from '@lab/core/api/offices';
import { addDays, dateIn } from '@lab/core/rules/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const NOTICE_DAYS = 90;

export function WeeklyHours({ office, now }: { office: Office; now: Date }): ReactNode {
  const { t } = useTranslation('offices');
  const format = useFormat();
  const today = dateIn(office.timezone, now);
  const weekday = new Date(today).getUTCDay();
  const horizon = addDays(today, NOTICE_DAYS);
  const closures = office.closedDates.filter((date) => date >= today && date <= horizon).sort();

  function hoursOn(day: number): string {
    const spans = office.hours
      .filter((span) => span.day === day)
      .map(({ open, close }) =>
        open === '00:00' && close === '24:00' ? t('detail.allDay') : `${open}–${close}`,
      );
    const isClosed = spans.length === 0 || (day === weekday && closures.includes(today));
    return isClosed ? t('detail.dayOff') : spans.sort().join('\n');
  }

  return (
    <>
      <SectionHeader small title={t('detail.hours')} />
      <Card>
        {MONDAY_FIRST.map((day) => {
          const isToday = day === weekday;
          const name = format.date(addDays(today, day - weekday), 'weekdayLong');
          return (
            <Row key={day} accessible wrap align="flex-start" justify="space-between">
              <Text strong={isToday} color={isToday ? 'text' : 'muted'}>
                {isToday ? t('detail.today', { day: name }) : name}
              </Text>
              <Text strong={isToday} align="right">
                {hoursOn(day)}
              </Text>
            </Row>
          );
        })}
      </Card>
      {closures.length > 0 && (
        <Banner
          icon={CalendarOff}
          message={t('detail.closedDates', {
            dates: closures.map((date) => format.date(date, 'dayMonth')).join(', '),
          })}
        />
      )}
    </>
  );
}
