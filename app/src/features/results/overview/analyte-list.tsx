import type { Report, Result } from '@lab/core/api/results';
import { latestResults, seriesOf, type LatestResult } from '@lab/core/rules/result-history';
import { inOtherLayout } from '@lab/core/search/alphabets';
import { wordsOf } from '@lab/core/search/words';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Card, CardSlice } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { SearchField } from '../../../ui/search-field';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useRoom } from '../../../ui/use-room';
import { NamedRow } from '../named-row';
import { ResultBadges } from '../result-value';
import { openTrend } from '../trend/open-trend';
import { useReadingText } from '../use-reading-text';
import { useIsLifted, withoutSensitive } from '../veil';
import { VeilRow } from '../veil-row';

const foldedWords = (text: string): string[] => wordsOf(text).map((word) => word.text);

function matcherOf(query: string): (result: Result) => boolean {
  const readings = [query, inOtherLayout(query)]
    .map(foldedWords)
    .filter((words) => words.length > 0);
  if (readings.length === 0) return () => true;
  return ({ name, nameEn }) => {
    const names = foldedWords(`${name} ${nameEn ?? ''}`).join(' ');
    return readings.some((words) => words.every((word) => names.includes(word)));
  };
}

function AnalyteRow({ result, count, report }: LatestResult & { report: Report }): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const text = useReadingText();
  const { cramped, tight } = useRoom();
  const unit = text.unit(result);
  return (
    <Touchable style={styles.row} onPress={() => openTrend(report, result)}>
      <NamedRow name={format.name(result)}>
        <Text strong numberOfLines={2}>
          {text.value(result)}
          {!!unit && <Text variant="secondary" color="muted">{` ${unit}`}</Text>}
        </Text>
      </NamedRow>
      <Row wrap gap="xs" justify={cramped ? 'flex-start' : 'flex-end'}>
        <Text variant="label" color="muted" style={styles.when}>
          {format.day(result.takenAt, report.timezone, 'numeric')}
          {count > 1 && !tight && ` · ${t('measured', { count })}`}
        </Text>
        <ResultBadges result={result} />
      </Row>
    </Touchable>
  );
}

interface Props {
  /** One person's. */
  reports: Report[];
  dependantId: string | null;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function AnalyteList({ reports, dependantId, header, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('results');
  const [query, setQuery] = useState('');
  const veil = `analytes ${dependantId}` as const;
  const lifted = useIsLifted(veil);
  const analytes = useMemo(() => {
    const byOrder = new Map(reports.map((report) => [report.orderId, report]));
    return latestResults(lifted ? reports : reports.map(withoutSensitive), dependantId).flatMap(
      (latest) => {
        const report = byOrder.get(latest.result.orderId);
        return report ? { ...latest, report } : [];
      },
    );
  }, [reports, dependantId, lifted]);
  const matches = matcherOf(query);
  const found = analytes.filter(({ result }) => matches(result));
  return (
    <List
      data={found}
      keyExtractor={({ result }) => seriesOf(result)}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
        </>
      }
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === found.length - 1}>
          <AnalyteRow {...item} />
        </CardSlice>
      )}
      ListEmptyComponent={query ? <EmptyState icon={SearchX} title={t('search.nothing')} /> : null}
      ListFooterComponent={
        reports.some(({ sensitive }) => sensitive) ? (
          <Card style={styles.veil}>
            <VeilRow veil={veil} title={t('veil.several')} />
          </Card>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  when: { flexGrow: 1 },
  veil: { marginTop: space.md },
});
