import type { Order } from '@lab/core/api/orders';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { AnotherPersonSheet } from './another-person-sheet';
import { CorrectPatientSheet } from './correct-patient-sheet';

/** The two answers to details that don't match the person. */
export function PatientActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('operator');
  const [open, setOpen] = useState<'typo' | 'person'>();
  const close = (): void => setOpen(undefined);
  const look = { variant: 'outline', grow: true, compact: true, needsNetwork: true } as const;
  return (
    <Column gap="sm">
      <Text variant="secondary" color="muted">
        {t('patient.mismatch')}
      </Text>
      <Row wrap>
        <Button {...look} icon={Pencil} label={t('patient.typo')} onPress={() => setOpen('typo')} />
        {!!order.userId && (
          <Button
            {...look}
            icon={UsersRound}
            label={t('patient.another')}
            onPress={() => setOpen('person')}
          />
        )}
      </Row>
      {open === 'typo' && (
        <CorrectPatientSheet orderId={order.id} patient={order.patient} onClose={close} />
      )}
      {open === 'person' && <AnotherPersonSheet order={order} onClose={close} />}
    </Column>
  );
}
