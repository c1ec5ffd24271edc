import type { WaitingItem } from '@lab/core/api/lab-feed';
import { listOrders, type Order } from '@lab/core/api/orders';
import { comparePatients } from '@lab/core/rules/waiting-result';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useApi } from '../../infra/services';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useSettled } from '../../ui/use-settled';
import { useDeskPages } from '../operator/desk-queries';
import { PatientComparison } from './patient-comparison';
import { useRelease } from './use-release';

const TYPING_PAUSE_MS = 300;

function FoundOrders({ q, onChoose }: { q: string; onChoose: (order: Order) => void }): ReactNode {
  const { t } = useTranslation(['labFeed', 'orders']);
  const api = useApi();
  const format = useFormat();
  const found = useDeskPages(['assign', q], () =>
    api.call(listOrders, { query: { q, limit: 20 } }),
  );
  const describe = ({ number, patient, createdAt, timezone, lines }: Order): string =>
    [
      `${t('orders:number', { number })} · ${format.day(createdAt, timezone)}`,
      t('assign.born', { date: format.date(patient.birthDate, 'numeric') }),
      lines.map(format.name).join(', '),
    ].join('\n');
  return (
    <QueryState query={found}>
      {(orders) => {
        const open = orders.filter(({ status }) => status !== 'cancelled');
        if (open.length === 0) return <Text color="muted">{t('assign.none')}</Text>;
        return (
          <>
            <RowsCard>
              {open.map((order) => (
                <ListRow
                  key={order.id}
                  title={order.patient.name}
                  subtitle={describe(order)}
                  onPress={() => onChoose(order)}
                />
              ))}
            </RowsCard>
            {found.hasNextPage && <Text color="muted">{t('assign.more')}</Text>}
          </>
        );
      }}
    </QueryState>
  );
}

export function AssignSheet({
  item,
  onClose,
}: {
  item: WaitingItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('labFeed');
  const format = useFormat();
  const { patient, numbers } = item;
  const [typed, setTyped] = useState(patient?.name ?? '');
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const [order, setOrder] = useState<Order>();
  const release = useRelease(item);

  if (!order || !patient) {
    return (
      <Sheet title={t('assign.title')} onClose={onClose}>
        <SearchField autoFocus label={t('assign.search')} value={typed} onChangeText={setTyped} />
        {!!q && <FoundOrders q={q} onChoose={setOrder} />}
      </Sheet>
    );
  }
  const differs = comparePatients(patient, order.patient) === 'different';
  const footer = (
    <>
      <ErrorBanner error={release.error} />
      <Button
        needsNetwork
        disabled={differs}
        label={t('assign.action')}
        loading={release.isPending}
        onPress={() => release.mutate({ orderId: order.id })}
      />
    </>
  );
  return (
    <Sheet title={t('assign.check')} onClose={onClose} footer={footer}>
      {differs && <Banner message={t('errors.patient_differs')} />}
      <PatientComparison sent={patient} numbers={numbers} order={order} />
      <Text variant="secondary">
        {t('assign.tests', {
          sent: item.tests.join(', '),
          date: format.day(order.createdAt, order.timezone),
          ordered: order.lines.map(format.name).join(', '),
        })}
      </Text>
      <Button variant="text" label={t('assign.back')} onPress={() => setOrder(undefined)} />
    </Sheet>
  );
}
