import { dateIn } from '@lab/core/rules/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Note } from './note';

export function DueDate({ date, timezone }: { date: string | null; timezone: string }): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  if (!date) return null;
  const isLate = date < dateIn(timezone, new Date());
  return (
    <Note icon={Clock}>{t(isLate ? 'overdue' : 'expected', { date: format.date(date) })}</Note>
  );
}
