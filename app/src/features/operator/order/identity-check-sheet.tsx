import type { Order } from '@lab/core/api/orders';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useShortcuts } from '../keyboard';
import { useJustShown } from '../use-just-shown';
import { Fact } from './fact';
import { PatientActions } from './patient-actions';
import { useMoveOrder } from './use-move-order';
import { usePatientAge } from './use-patient-age';

export function IdentityCheckSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['operator', 'account', 'common']);
  const format = useFormat();
  const justShown = useJustShown();
  const take = useMoveOrder('sample_taken');
  const { name, sex, birthDate } = order.patient;
  const born = `${format.date(birthDate, 'long')} · ${usePatientAge(order)}`;
  const accept = (): void => {
    if (!justShown && !take.isPending) take.mutate(order);
  };
  useShortcuts({ 'Ctrl+Enter': accept }, 'sheet');

  return (
    <Sheet
      title={t('patient.check')}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          icon={Check}
          label={t('patient.matches')}
          disabled={justShown}
          loading={take.isPending}
          onPress={accept}
        />
      }
    >
      <Text color="muted">{t('patient.checkHint')}</Text>
      <Card gap="md">
        <Fact large label={t('account:identity.name')} value={name} />
        <Fact large label={t('account:identity.birthDate')} value={born} />
        <Fact large label={t('account:identity.sex')} value={t(`common:sex.${sex}`)} />
      </Card>
      <PatientActions order={order} />
    </Sheet>
  );
}
