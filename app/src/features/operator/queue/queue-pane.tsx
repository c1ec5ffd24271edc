import type { Order } from '@lab/core/api/orders';
import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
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
import { dropFocus, useShortcuts } from '../keyboard';
import { useDeskToday } from '../use-desk-today';
import { QueueControls } from './queue-controls';
import { QueueList } from './queue-list';
import { useQueue } from './use-queue';

/** The queue of a wide window, beside the order that is open. */
export function QueuePane({ selectedId }: { selectedId: string | undefined }): ReactNode {
  const { t } = useTranslation('operator');
  const styles = useStyles();
  const format = useFormat();
  const router = useRouter();
  const today = useDeskToday();
  const queue = useQueue();
  const list = useRef<FlashListRef<Order>>(null);
  const orders = queue.data ?? [];

  function open(id: string): void {
    dropFocus();
    if (!selectedId) router.push(`/desk/order/${id}`);
    else if (id !== selectedId) router.replace(`/desk/order/${id}`);
  }

  function step(by: number): void {
    const index = Math.max(0, orders.findIndex(({ id }) => id === selectedId) + by);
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
        <QueueControls onOpen={open} />
        <OfflineBanner query={queue} />
      </Column>
      <Column grow>
        <QueueList ref={list} queue={queue} selectedId={selectedId} onOpen={open} />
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
