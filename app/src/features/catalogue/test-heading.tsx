import type { IndexedTest } from '@lab/core/api/catalogue-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { useCity } from '../cities/use-cities';
import { PriceText } from './price-text';
import type { Price } from './use-catalogue';

/** At the title's size, such a name would fill the screen or break inside a word. */
const LONG_NAME = /.{45}|[^\s-]{17}/;

interface Props {
  test: IndexedTest;
  price: Price | undefined;
}

export function TestHeading({ test, price }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const styles = useStyles();
  const format = useFormat();
  const { tight } = useRoom();
  const city = useCity();
  const name = format.name(test);
  const facts = [t('code', { code: test.code }), format.pick(test.category, test.categoryEn)];
  const days = test.turnaroundDays;
  return (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant={LONG_NAME.test(name) ? 'heading' : 'title'}>
          {name}
        </Text>
        <Text variant="secondary" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Card style={styles.card}>
        <Row gap="md" align="stretch" wrap={tight} justify="space-between">
          <Column grow={!tight} style={styles.price}>
            <Text variant="label" color="muted">
              {city ? `${t('test.price')} · ${format.name(city)}` : t('test.price')}
            </Text>
            <PriceText large price={price} />
          </Column>
          <Column style={!tight && styles.turnaround}>
            <Text variant="label" color="muted">
              {t('test.turnaround')}
            </Text>
            <Text variant={days > 0 ? 'value' : 'body'} strong>
              {days > 0 ? t('days', { count: days }) : t('sameDay')}
            </Text>
          </Column>
        </Row>
      </Card>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingVertical: space.md },
  price: { maxWidth: '100%' },
  turnaround: {
    maxWidth: '50%',
    paddingLeft: space.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
}));
