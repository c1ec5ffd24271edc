import type { Report } from '@lab/core/api/results';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Divider } from '../../ui/card';
import { NoteRow } from './note-row';

/** When the values that are still awaited are due. Draws nothing once all have come. */
export function ReportProgress({ report, today }: { report: Report; today: string }): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const due = report.groups
    .flatMap(({ expectedOn }) => expectedOn ?? [])
    .sort()
    .at(-1);
  if (!due) return null;
  const late = due < today;
  const hints = [
    report.progress.ready > 0 && t('progress', report.progress),
    late && t('due.lateHint'),
  ];
  return (
    <>
      <Divider />
      <NoteRow
        icon={Clock}
        title={t(late ? 'due.late' : 'due.on', { date: format.date(due) })}
        hint={hints.filter(Boolean).join('. ')}
      />
    </>
  );
}
