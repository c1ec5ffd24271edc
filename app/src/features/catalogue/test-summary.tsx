import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { highlight } from '@lab/core/search/highlight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { PriceText } from './price-text';
import type { Price } from './use-catalogue';

interface Props {
  test: IndexedTest;
  price: Price | undefined;
  inCart: boolean;
  /** The words that a search matched. */
  words?: ReadonlySet<string>;
}

/** A test's name, facts and price, as every list shows them. */
export function TestSummary({ test, price, inCart, words }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const name = useFormat().name(test);
  const facts = [
    t('code', { code: test.code }),
    test.analyteIds.length > 1 && t('panel'),
    test.turnaroundDays > 0 ? t('days', { count: test.turnaroundDays }) : t('sameDay'),
  ];
  return (
    <>
      <Text>
        {words
          ? highlight(name, words).map(({ text, isMatch }, at) =>
              isMatch ? (
                <Text key={at} strong>
                  {text}
                </Text>
              ) : (
                text
              ),
            )
          : name}
      </Text>
      <Text variant="secondary" color="muted">
        {facts.filter(Boolean).join('\u00a0· ')}
      </Text>
      <PriceText price={price} note={inCart ? t('inCart') : undefined} />
    </>
  );
}
