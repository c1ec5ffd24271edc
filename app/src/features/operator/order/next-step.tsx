import type { Order } from '@lab/core/api/orders';
import type { OrderStatus } from '@lab/core/rules/order-status';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { useDeskWidth } from '../desk-width';
import { KeyHint } from '../key-hint';
import { useShortcuts } from '../keyboard';
import { ActionBar } from './action-bar';
import { IdentityCheckSheet } from './identity-check-sheet';
import { useMoveOrder } from './use-move-order';

interface Props {
  order: Order;
  status: Exclude<OrderStatus, 'cancelled'>;
  onShowResults: () => void;
}

/** The one action that takes an order further. */
export function NextStep({ order, status, onShowResults }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const { table } = useDeskWidth();
  const [checking, setChecking] = useState(false);
  const move = useMoveOrder(status === 'preliminary' ? 'confirmed' : 'in_progress');
  const hasResults = status === 'in_progress' || status === 'completed';

  function proceed(): void {
    if (hasResults) onShowResults();
    else if (status === 'confirmed') setChecking(true);
    else if (!move.isPending) move.mutate(order);
  }
  useShortcuts({ 'Ctrl+Enter': proceed });

  return (
    <ActionBar note={table && <KeyHint keys={['Ctrl + Enter']} label={t('keys.nextStep')} />}>
      <Button
        label={t(`order.next.${status}`)}
        trailingIcon={ArrowRight}
        needsNetwork={!hasResults}
        loading={move.isPending}
        onPress={proceed}
      />
      {checking && status === 'confirmed' && (
        <IdentityCheckSheet order={order} onClose={() => setChecking(false)} />
      )}
    </ActionBar>
  );
}
