import type { IndexedTest } from '@lab/core/api/catalogue-download';
import type { Found } from '@lab/core/search/search-tests';
import SearchX from 'lucide-react-native/icons/search-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCart } from '../cart/use-cart';
import { TestRow } from './test-row';
import type { Catalogue } from './use-catalogue';

const MAX_ALTERNATIVES = 20;

export interface Choice {
  test: IndexedTest | undefined;
  ticked: boolean;
}

interface Props {
  item: Found;
  catalogue: Catalogue;
  choice: Choice;
  onChange: (choice: Choice) => void;
}

/** One item of a pasted list: what the doctor wrote, and the test that it was taken for. */
export function ListItemCard({ item, catalogue, choice, onChange }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const cart = useCart();
  const [isChoosing, setChoosing] = useState(false);
  const { test, ticked } = choice;
  const price = test && catalogue.priceOf(test.id);
  const written = t('quoted', { text: item.query });

  const tickBox = price && !cart.has(test.id) && (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={format.name(test)}
      onPress={() => onChange({ test, ticked: !ticked })}
      style={styles.tickBox}
    >
      <Icon icon={ticked ? SquareCheck : Square} color={ticked ? 'accent' : 'border'} size={28} />
    </Touchable>
  );

  function alternative(other: IndexedTest): ReactNode {
    const amount = catalogue.priceOf(other.id)?.amount;
    return (
      <ListRow
        key={other.id}
        title={format.name(other)}
        subtitle={amount ? format.money(amount, catalogue.currency) : t('notAvailable')}
        selected={other.id === test?.id}
        onPress={() => {
          onChange({ test: other, ticked: true });
          setChoosing(false);
        }}
      />
    );
  }

  return (
    <>
      <RowsCard>
        <Row wrap justify="space-between" style={styles.written}>
          <Text variant="secondary" color="muted" style={styles.words}>
            {written}
            {item.correction && ` → ${t('quoted', { text: item.correction.query })}`}
          </Text>
          {!test && <Badge tone="notice" icon={SearchX} label={t('list.noMatch')} />}
          {item.tests.length > 1 && (
            <Button
              variant="text"
              compact
              label={t('list.change')}
              aria-label={`${t('list.change')}: ${item.query}`}
              onPress={() => setChoosing(true)}
              style={styles.change}
            />
          )}
        </Row>
        {test && (
          <TestRow test={test} price={price} words={item.words} trailing={tickBox || undefined} />
        )}
      </RowsCard>
      {isChoosing && (
        <Sheet title={written} onClose={() => setChoosing(false)}>
          <RowsCard>{item.tests.slice(0, MAX_ALTERNATIVES).map(alternative)}</RowsCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  written: { minHeight: size.touch, alignContent: 'center', rowGap: 0, columnGap: space.lg },
  words: { paddingVertical: space.sm },
  change: { marginHorizontal: -space.md },
  tickBox: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
