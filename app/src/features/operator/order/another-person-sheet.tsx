import type { Identity } from '@lab/core/api/account';
import type { RequestOf } from '@lab/core/api/endpoint';
import type { Order } from '@lab/core/api/orders';
import { listOrderPeople, moveToPerson } from '@lab/core/api/results-entry';
import { useQuery } from '@tanstack/react-query';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { useApi } from '../../../infra/services';
import { ErrorBanner } from '../../../ui/banner';
import { RowsCard } from '../../../ui/card';
import { confirm } from '../../../ui/confirm';
import { ListRow } from '../../../ui/list-row';
import { QueryState } from '../../../ui/query-state';
import { Sheet } from '../../../ui/sheet';
import { SkeletonCards } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { useDeskChange } from '../desk-queries';
import { IdentityChangeSheet } from './identity-change-sheet';

/** Moves the order to whoever came in the patient's place, so the values join the right trends. */
export function AnotherPersonSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const params = { id: order.id };
  const reason = t('patient.anotherCame');
  const people = useQuery({
    queryKey: ['desk', 'people', order.id],
    queryFn: () => api.call(listOrderPeople, { params }),
    gcTime: 0,
  });
  const send = (body: RequestOf<typeof moveToPerson>['body']): Promise<Order> =>
    api.call(moveToPerson, { params, body });
  const move = useDeskChange(send);

  async function askToMove({ name }: Identity, dependantId: string | null): Promise<void> {
    const question = {
      title: t('patient.moveTitle'),
      message: t('patient.moveMessage', { name }),
      action: t('patient.move'),
    };
    if (!(await confirm(question))) return;
    move.mutate(dependantId ? { to: 'dependant', dependantId, reason } : { to: 'holder', reason }, {
      onSuccess: onClose,
    });
  }

  const rowOf = (person: Identity, dependantId: string | null): ReactNode =>
    dependantId !== order.dependantId && (
      <ListRow
        key={dependantId}
        title={person.name}
        subtitle={`${format.date(person.birthDate, 'numeric')} · ${t(`patient.sex.${person.sex}`)}`}
        onPress={() => askToMove(person, dependantId)}
      />
    );

  return (
    <Sheet title={t('patient.another')} onClose={onClose}>
      <Text variant="secondary" color="muted">
        {t('patient.anotherHint')}
      </Text>
      <QueryState query={people} skeleton={<SkeletonCards cards={1} />}>
        {({ holder, dependants }) => (
          <RowsCard>
            {holder && rowOf(holder, null)}
            {dependants.map((dependant) => rowOf(dependant, dependant.id))}
            <ListRow
              icon={UserRoundPlus}
              title={t('patient.new')}
              onPress={() => setAdding(true)}
            />
          </RowsCard>
        )}
      </QueryState>
      <ErrorBanner error={move.error} />
      {adding && (
        <IdentityChangeSheet
          title={t('patient.new')}
          explanation={t('patient.newHint')}
          usualReason={reason}
          save={(person) => send({ to: 'new', ...person })}
          onSaved={onClose}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}
