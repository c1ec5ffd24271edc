import type { Result } from '@lab/core/api/results';
import { DAY_MS } from '@lab/core/rules/durations';
import { memo, type ReactNode } from 'react';
import { CardSlice } from '../../../ui/card';
import { textScale } from '../../../ui/text';
import { size } from '../../../ui/theme';
import { GrowingRows } from '../growing-rows';
import { useReadingText } from '../use-reading-text';
import { AnalyteExplanation, type Topic } from './analyte-explanation';
import { hasOneRange, isMeasured } from './chart-layout';
import { flagPlace } from './flag-place';
import { TableHead, TableRow } from './table-rows';
import { useCardWidth } from './use-card-width';

/** The title, the periods, the chart's card and the table's head. */
const HEIGHT_WITH_CHART = 480;

const areClose = (a: Result, b: Result | undefined): boolean =>
  !!b && Math.abs(Date.parse(a.takenAt) - Date.parse(b.takenAt)) < DAY_MS;

interface Props {
  /** In one unit, oldest first. */
  results: Result[];
  timezoneOf: (result: Result) => string;
  /** They follow the last row. */
  topics: Topic[];
}

export const TrendTable = memo(function TrendTable({
  results,
  timezoneOf,
  topics,
}: Props): ReactNode {
  const text = useReadingText();
  const rows = [...results].reverse();
  const withRange = !hasOneRange(results);
  const flags = flagPlace(results, useCardWidth(), textScale());
  return (
    <GrowingRows
      items={rows}
      keyOf={({ id }) => id}
      leastHeightOf={() => size.touch}
      heightTaken={results.filter(isMeasured).length > 1 ? HEIGHT_WITH_CHART : 0}
      rowOf={(result, index) => (
        <>
          {index === 0 && (
            <CardSlice first last={false}>
              <TableHead unit={text.unit(result)} flags={flags} />
            </CardSlice>
          )}
          <CardSlice first={false} last={index === rows.length - 1}>
            <TableRow
              result={result}
              timezone={timezoneOf(result)}
              withTime={areClose(result, rows[index - 1]) || areClose(result, rows[index + 1])}
              withRange={withRange}
              flags={flags}
            />
          </CardSlice>
        </>
      )}
      footer={<AnalyteExplanation topics={topics} />}
    />
  );
});
