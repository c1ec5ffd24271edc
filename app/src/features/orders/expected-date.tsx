import type { Office } from '@lab/core/api/offices';
import { addDays } from '@lab/core/rules/calendar';
import { resultsDueOn } from '@lab/core/rules/cart';
import { visitDates } from '@lab/core/rules/home-visits';
import { isOpenOn } from '@lab/core/rules/opening-hours';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { NoteRow } from './note-row';

interface Props {
  tests: readonly { turnaroundDays: number }[];
  today: string;
  /** Without a visit ahead, the sample is reckoned to be taken on the office's next open day. */
  visitDate: string | null;
  office: Office | undefined;
}

/** When results are due for a sample that is still to be taken. */
export function ExpectedDate({ tests, today, visitDate, office }: Props): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const openDay = office && visitDates(today).find((date) => isOpenOn(office, date));
  const sampleDate = visitDate && visitDate >= today ? visitDate : (openDay ?? addDays(today, 1));
  return (
    <NoteRow
      icon={Clock}
      title={t('due.on', { date: format.date(resultsDueOn(sampleDate, tests)) })}
      hint={t('due.ifTaken', { date: format.date(sampleDate) })}
    />
  );
}
