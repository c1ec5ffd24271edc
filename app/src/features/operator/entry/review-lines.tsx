import type { Order } from '@lab/core/api/orders';
import type { Change } from '@lab/core/rules/draft-entry';
import { displayOf } from '@lab/core/rules/value';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useDeskWidth } from '../desk-width';
import { useValueWords } from './row-words';
import { Aside, FlagCell, NameCell, PreviousCell, RangeCell, Remark } from './sheet-cells';
import { SheetCard, SheetLine } from './sheet-layout';

function ValueCell({ row, outcome }: Omit<Change, 'entry'>): ReactNode {
  const format = useFormat();
  const words = useValueWords(row);
  if (outcome.kind === 'withdrawn') {
    return (
      <Text color="muted" style={styles.withdrawn}>
        {words(row.current?.display ?? '')}
      </Text>
    );
  }
  if (outcome.kind !== 'value') return null;
  const { value } = outcome;
  return (
    <Row wrap align="baseline">
      <Text variant={value.kind === 'text' ? 'body' : 'heading'} strong>
        {words(displayOf(value))}
      </Text>
      <Aside>{format.pick(row.unit, row.unitEn)}</Aside>
    </Row>
  );
}

export function ReviewLines({ order, changes }: { order: Order; changes: Change[] }): ReactNode {
  const { t } = useTranslation('operator');
  const { table } = useDeskWidth();
  return (
    <SheetCard readOnly order={order}>
      {changes.map(({ row, entry, outcome }) => {
        const measured = outcome.kind === 'value' && outcome;
        return (
          <SheetLine
            key={row.key}
            table={table}
            name={<NameCell row={row} outcome={outcome} />}
            value={<ValueCell row={row} outcome={outcome} />}
            flag={<FlagCell row={row} outcome={outcome} />}
            range={measured && <RangeCell row={row} outcome={outcome} range={measured.range} />}
            previous={<PreviousCell row={row} timezone={order.timezone} table={table} />}
          >
            <Remark outcome={outcome} />
            {measured && entry.confirmed && (
              <Text variant="secondary" color="notice">
                {t('review.confirmed')}
              </Text>
            )}
          </SheetLine>
        );
      })}
    </SheetCard>
  );
}

const styles = StyleSheet.create({ withdrawn: { textDecorationLine: 'line-through' } });
