import { addDays } from '@lab/core/rules/calendar';
import { resultsDueOn } from '@lab/core/rules/cart';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { NoteRow } from './note-row';

interface Props {
  tests: readonly { turnaroundDays: number }[];
  today: string;
  /** Without a visit ahead, the sample is reckoned to be taken tomorrow. */
  visitDate: string | null;
}

/** When results are due for a sample that is still to be taken. */
export function ExpectedDate({ tests, today, visitDate }: Props): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const sampleDate = visitDate && visitDate >= today ? visitDate : addDays(today, 1);
  return (
    <NoteRow
      icon={Clock}
      title={t('due.on', { date: format.date(resultsDueOn(sampleDate, tests)) })}
      hint={t('due.ifTaken', { date: format.date(sampleDate) })}
    />
  );
}
