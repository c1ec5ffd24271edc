import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { sumOf } from '@lab/core/rules/money';
import { MAX_LIST_ITEMS, type Found } from '@lab/core/search/search-tests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Gutter } from '../../ui/gutter';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { useCart } from '../cart/use-cart';
import { ListItemCard, type Choice } from './list-item-card';
import { TestSection } from './test-section';
import type { Catalogue } from './use-catalogue';

const MAX_PANELS = 3;

interface Props {
  catalogue: Catalogue;
  items: Found[];
  leftOut: number;
  /** Tests that answer the whole list at once. */
  panels: IndexedTest[];
}

/** A pasted list with a match for each item, to be checked and added to the cart together. */
export function ListReview({ catalogue, items, leftOut, panels }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const cart = useCart();
  const { cramped } = useRoom();
  const [changed, setChanged] = useState(new Map<string, Choice>());

  // A doubtful match waits for the patient to tick it.
  const choiceOf = ({ query, tests, isConfident }: Found): Choice =>
    changed.get(query) ?? { test: tests[0], ticked: isConfident };
  const toAdd = new Map<string, string>();
  for (const { test, ticked } of items.map(choiceOf)) {
    const price = test && catalogue.priceOf(test.id);
    if (price && ticked && !cart.has(test.id)) toAdd.set(test.id, price.amount);
  }

  function addAll(): void {
    Keyboard.dismiss();
    toAdd.forEach((amount, testId) => cart.add(testId, amount));
  }

  const aboveCartBar = cart.testIds.length > 0;
  const found = items.filter(({ tests }) => tests.length > 0).length;
  const total = format.money(sumOf([...toAdd.values()]), catalogue.currency);
  return (
    <>
      <List
        spaced
        data={items}
        keyExtractor={({ query }) => query}
        header={
          <>
            <Column>
              <Text strong>{t('list.found', { found, total: items.length })}</Text>
              <Text variant="secondary" color="muted">
                {t('list.check')}
              </Text>
            </Column>
            {leftOut > 0 && (
              <Banner message={t('list.tooLong', { max: MAX_LIST_ITEMS, leftOut })} />
            )}
          </>
        }
        renderItem={({ item }) => (
          <ListItemCard
            item={item}
            catalogue={catalogue}
            choice={choiceOf(item)}
            onChange={(choice) => setChanged(new Map(changed).set(item.query, choice))}
          />
        )}
        ListFooterComponent={
          <TestSection
            title={t('list.panels')}
            catalogue={catalogue}
            tests={panels.slice(0, MAX_PANELS)}
          />
        }
      />
      {toAdd.size > 0 && (
        <Gutter style={[styles.action, !aboveCartBar && styles.lowest]}>
          <Button
            compact={cramped}
            variant={aboveCartBar ? 'tinted' : 'primary'}
            label={`${t('list.add', { count: toAdd.size })} · ${total}`}
            onPress={addAll}
          />
        </Gutter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingTop: space.md },
  lowest: { paddingBottom: space.md },
});
