import type { Order } from '@lab/core/api/orders';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFormat } from '../../../i18n/use-format';
import { Column, Row } from '../../../ui/layout';
import { OfflineBanner } from '../../../ui/offline-banner';
import { Text } from '../../../ui/text';
import { makeStyles, size, space } from '../../../ui/theme';
import { QUEUE_WIDTH } from '../desk-width';
import { KeyHint } from '../key-hint';
import { useShortcuts } from '../keyboard';
import { useDeskToday } from '../use-desk-today';
import { useOpenOrder } from '../use-open-order';
import { QueueControls } from './queue-controls';
import { QueueList } from './queue-list';
import { useQueue } from './use-queue';

/** The queue of a wide window, beside the order that is open. */
export function QueuePane(): ReactNode {
  const { t } = useTranslation('operator');
  const styles = useStyles();
  const format = useFormat();
  const { openId, open } = useOpenOrder();
  const today = useDeskToday();
  const queue = useQueue();
  const list = useRef<FlashListRef<Order>>(null);
  const orders = queue.data ?? [];

  function step(by: number): void {
    const index = Math.max(0, orders.findIndex(({ id }) => id === openId) + by);
    const order = orders[index];
    if (!order) return;
    open(order.id);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  useShortcuts({
    ArrowUp: (focus) => focus !== 'field' && step(-1),
    ArrowDown: (focus) => focus !== 'field' && step(1),
  });

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.pane}>
      <Column gap="lg" style={styles.head}>
        <Row wrap justify="space-between">
          <Text role="heading" variant="heading">
            {t('queue.title')}
          </Text>
          <Text variant="secondary" color="muted">
            {format.date(today, 'weekday')}, {format.date(today, 'dayMonth')}
          </Text>
        </Row>
        <QueueControls />
        <OfflineBanner query={queue} />
      </Column>
      <Column grow>
        <QueueList ref={list} queue={queue} selectedId={openId} onOpen={open} />
      </Column>
      <Row wrap justify="space-between" style={styles.foot}>
        <Text variant="label" color="muted">
          {queue.data &&
            t(queue.hasNextPage ? 'queue.over' : 'queue.count', { count: orders.length })}
        </Text>
        <KeyHint keys={['↑', '↓']} label={t('keys.chooseOrder')} />
      </Row>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  pane: {
    width: QUEUE_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  head: { padding: space.lg, paddingTop: space.xxl },
  foot: {
    minHeight: size.touch + 2 * space.md + 1,
    alignContent: 'center',
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
