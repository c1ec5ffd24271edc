import type { DraftEntry, SheetRow } from '@lab/core/api/results-entry';
import { outcomeOf } from '@lab/core/rules/draft-entry';
import type { Doubt } from '@lab/core/rules/plausibility';
import { displayOf, type Value } from '@lab/core/rules/value';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useRangeWords, useValueWords } from './row-words';

function Question(props: { title: string; message: string; children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md">
      <Row role="alert" gap="md" style={styles.words}>
        <Icon icon={TriangleAlert} color="notice" size={22} />
        <Column grow>
          <Text variant="secondary" color="notice" strong>
            {props.title}
          </Text>
          <Text variant="secondary" color="notice">
            {props.message}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="md" style={styles.answers}>
        {props.children}
      </Row>
    </Row>
  );
}

interface DoubtProps {
  row: SheetRow;
  value: Value;
  doubt: Doubt;
  onRetype: () => void;
  onConfirm: () => void;
}

export function DoubtQuestion({
  row,
  doubt,
  onRetype,
  onConfirm,
  ...props
}: DoubtProps): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const value = format.decimal(displayOf(props.value));
  const { against, direction, times } = doubt;
  const why = times ? t(`doubt.${against}.${direction}`, { count: times }) : t('doubt.notPositive');
  return (
    <Question
      title={t('doubt.title', { value, unit: format.pick(row.unit, row.unitEn) })}
      message={`${why} ${t('doubt.advice')}`}
    >
      <Button grow compact label={t('doubt.retype')} onPress={onRetype} />
      <Button
        grow
        compact
        variant="outline"
        label={t('doubt.confirm', { value })}
        onPress={onConfirm}
      />
    </Question>
  );
}

interface ConflictProps {
  row: SheetRow;
  mine: DraftEntry | undefined;
  theirs: DraftEntry | undefined;
  onSettle: (keep: 'mine' | 'theirs') => void;
}

function withDetails(words: string, ...details: (string | null)[]): string {
  const given = details.filter(Boolean).join('; ');
  return given ? `${words} (${given})` : words;
}

export function ConflictQuestion({ row, mine, theirs, onSettle }: ConflictProps): ReactNode {
  const { t } = useTranslation(['operator', 'results']);
  const format = useFormat();
  const valueWords = useValueWords(row);
  const rangeWords = useRangeWords();

  function describe(entry: DraftEntry | undefined): string {
    const outcome = outcomeOf(row, entry);
    if (outcome.kind === 'not_performed')
      return withDetails(t('results:notPerformed'), outcome.reason);
    if (outcome.kind === 'withdrawn') return t('entry.toWithdraw');
    if (outcome.kind !== 'value')
      return entry?.value ? `${entry.value} ${entry.unit ?? ''}` : t('conflict.nothing');
    const { value, range, comment } = outcome;
    const reading = `${valueWords(displayOf(value))} ${format.pick(row.unit, row.unitEn)}`;
    return withDetails(reading.trim(), range && rangeWords(range), comment);
  }

  const side = !theirs && (row.current ?? row.notPerformed) ? 'published' : 'typed';
  return (
    <Question
      title={t(`conflict.${side}.title`)}
      message={t(`conflict.${side}.sides`, { theirs: describe(theirs), mine: describe(mine) })}
    >
      <Button
        grow
        compact
        variant="outline"
        label={t('conflict.keepMine')}
        onPress={() => onSettle('mine')}
      />
      <Button
        grow
        compact
        variant="outline"
        label={t(`conflict.${side}.take`)}
        onPress={() => onSettle('theirs')}
      />
    </Question>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 320 },
  answers: { flexGrow: 1, flexShrink: 1 },
});
