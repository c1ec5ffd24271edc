import type { Range } from '@lab/core/api/results';
import type { SheetRow } from '@lab/core/api/results-entry';
import type { Outcome } from '@lab/core/rules/draft-entry';
import { shownFlag } from '@lab/core/rules/flag';
import { displayOf } from '@lab/core/rules/value';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/badge';
import { Text } from '../../../ui/text';
import { FlagBadge, type Judged } from '../../results/flag-badge';
import { RangeBar } from '../../results/range-bar';
import { useRangeWords, useValueWords } from './row-words';

interface CellProps {
  row: SheetRow;
  outcome: Outcome;
}

export function Aside({ children }: { children: string }): ReactNode {
  return (
    <Text variant="secondary" color="muted">
      {children}
    </Text>
  );
}

export function NameCell({ row, outcome }: CellProps): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const { code, current, notPerformed } = row;
  const words = useValueWords(row);
  const was = current && t('entry.publishedAs', { value: words(current.display) });
  const published = outcome.changed ? was : (current ?? notPerformed) && t('entry.published');
  return (
    <>
      <Text>{format.name(row)}</Text>
      <Text variant="label" color="muted" numberOfLines={3}>
        {[code && t('code', { code }), published].filter(Boolean).join(' · ')}
      </Text>
      {row.omitted && (
        <Text role="alert" variant="secondary" color="notice" strong>
          {t('entry.omitted')}
        </Text>
      )}
    </>
  );
}

/** The lab's own marks stay for as long as the value does. */
function judged(
  { current }: SheetRow,
  { value, flag }: Outcome & { kind: 'value' },
): Required<Judged> {
  return { flag, marks: displayOf(value) === current?.display ? current.marks : [] };
}

export function FlagCell({ row, outcome }: CellProps): ReactNode {
  const { t } = useTranslation(['operator', 'results']);
  if (outcome.kind === 'withdrawn')
    return <Badge tone="notice" icon={Undo2} label={t('entry.toWithdraw')} />;
  if (outcome.kind === 'not_performed')
    return <Badge tone="neutral" icon={Ban} label={t('results:notPerformed')} />;
  if (outcome.kind !== 'value') return null;
  const result = judged(row, outcome);
  return shownFlag(result) === 'none' ? (
    <Aside>{t('entry.noFlag')}</Aside>
  ) : (
    <FlagBadge {...result} />
  );
}

export function RangeCell({ row, outcome, range }: CellProps & { range: Range | null }): ReactNode {
  const { t } = useTranslation(['operator', 'results']);
  const format = useFormat();
  const words = useRangeWords();
  if (outcome.kind === 'not_performed') return null;
  if (!range) {
    const answer = format.pick(row.expectedText, row.expectedTextEn);
    if (answer) return <Aside>{t('results:range.expected', { answer })}</Aside>;
    return (
      <Aside>{t(row.conditionalRanges.length > 0 ? 'entry.conditional' : 'entry.noRange')}</Aside>
    );
  }
  return (
    <>
      <Text variant="secondary">{words(range)}</Text>
      {outcome.kind === 'value' && outcome.value.kind === 'number' && (
        <RangeBar
          result={{
            ...judged(row, outcome),
            range,
            value: Number(outcome.value.digits),
            comparator: outcome.value.comparator,
          }}
        />
      )}
    </>
  );
}

export function PreviousCell(props: {
  row: SheetRow;
  timezone: string;
  table: boolean;
}): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const { row, timezone, table } = props;
  const words = useValueWords(row);
  if (!row.previous) {
    return (
      table && (
        <Text variant="secondary" color="muted" align="right">
          {t('entry.noPrevious')}
        </Text>
      )
    );
  }
  const value = words(row.previous.display);
  const variant = table ? 'body' : 'secondary';
  return (
    <>
      <Text
        variant={row.previous.value === null ? 'label' : variant}
        align="right"
        numberOfLines={2}
      >
        {table ? value : t('entry.previous', { value })}
      </Text>
      <Text variant="label" color="muted" align="right">
        {format.day(row.previous.takenAt, timezone, 'numeric')}
      </Text>
    </>
  );
}

/** What the patient will read beside the value, or in its place. */
export function Remark({ outcome }: { outcome: Outcome }): ReactNode {
  const { t } = useTranslation('results');
  if (outcome.kind === 'value' && outcome.comment)
    return <Aside>{t('report.comment', { comment: outcome.comment })}</Aside>;
  if (outcome.kind === 'not_performed' && outcome.reason)
    return <Aside>{t('report.reason', { reason: outcome.reason })}</Aside>;
  return null;
}
