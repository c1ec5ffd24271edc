import type { Correction, Reading } from '@lab/core/api/results';
import { shownFlag } from '@lab/core/rules/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Text } from '../../../ui/text';
import { Note } from '../note';
import { useReadingText } from '../use-reading-text';

interface Props {
  /** Newest first. */
  corrections: Correction[];
  /** What stands now, unless the test was not performed after all. */
  current?: Reading;
  timezone: string;
}

export function Corrections({ corrections, current, timezone }: Props): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();

  /** The replaced value, with as much of its unit, range and flag as changed with it. */
  function replaced(was: Reading, next: Reading | undefined): string {
    const unit = was.unit === next?.unit ? '' : text.unit(was);
    const value = `${text.value(was)} ${unit}`.trim();
    const parts = [t('report.was', { value })];
    const flag = shownFlag(was);
    const range = text.range(was.range);
    if (next && range !== text.range(next.range)) parts.push(range);
    if (next && flag !== 'none' && flag !== shownFlag(next)) parts.push(text.flag(flag));
    return parts.join(' · ');
  }

  return corrections.map(({ at, was, reason }, index) => (
    <Note key={index} icon={Pencil} color="notice">
      <Text variant="label" color="notice" strong>
        {t('report.corrected', { date: format.day(at, timezone) })}
      </Text>
      {`, ${replaced(was, corrections[index - 1]?.was ?? current)}`}
      {!!reason && `\n${t('report.reason', { reason })}`}
    </Note>
  ));
}
