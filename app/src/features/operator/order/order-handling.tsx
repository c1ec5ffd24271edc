import type { Order } from '@lab/core/api/orders';
import { getReportPdf } from '@lab/core/api/results';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { dial } from '../../../infra/open-link';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card, RowsCard } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Timeline } from '../../orders/timeline';
import { spacedPhone } from '../../sign-in/spaced-phone';
import { useDeskWidth } from '../desk-width';
import { SaveFileButton } from '../save-file-button';
import { CancelSheet } from './cancel-sheet';
import { NextStep } from './next-step';
import { OrderFrame } from './order-frame';
import { OrderTests } from './order-tests';
import { PatientActions } from './patient-actions';

function Contacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const { phone, office, homeAddress, slotDate, slotWindow } = order;
  return (
    <RowsCard>
      {phone ? (
        <ListRow
          icon={Phone}
          title={spacedPhone(phone)}
          subtitle={order.dependantId && t('order.relativesPhone')}
          onPress={() => dial(phone)}
        />
      ) : (
        <ListRow icon={Phone} title={t('errors.no_account')} />
      )}
      {!!slotDate && !!slotWindow && (
        <ListRow icon={House} title={format.visit(slotDate, slotWindow)} subtitle={homeAddress} />
      )}
      <ListRow icon={MapPin} title={format.name(office)} subtitle={format.address(office)} />
    </RowsCard>
  );
}

interface Props {
  order: Order;
  onShowResults: () => void;
  banner: ReactNode;
}

export function OrderHandling({ order, onShowResults, banner }: Props): ReactNode {
  const { t } = useTranslation(['operator', 'orders', 'results']);
  const { table } = useDeskWidth();
  const [cancelling, setCancelling] = useState(false);
  const { status } = order;
  return (
    <OrderFrame
      order={order}
      footer={status !== 'cancelled' && <NextStep {...{ order, status, onShowResults }} />}
    >
      {banner}
      {status === 'cancelled' && (
        <Banner
          tone="neutral"
          title={t(order.cancelledByLab ? 'orders:cancelledByLab' : 'order.cancelledByPatient')}
          message={order.cancelReason ?? undefined}
        />
      )}
      <Column gap="md" style={table && styles.beside}>
        <Column grow={table} gap="md">
          <Contacts order={order} />
          <OrderTests order={order} />
        </Column>
        <Column grow={table} gap="md">
          <Card>
            <Timeline order={order} />
          </Card>
          {status !== 'cancelled' && (
            <Card>
              <PatientActions order={order} />
            </Card>
          )}
          {!!order.takenAt && (
            <SaveFileButton
              label={t('results:report.savePdf')}
              download={(api) => api.download(getReportPdf, { params: { id: order.id } })}
            />
          )}
          {BEFORE_SAMPLE.includes(status) && (
            <Button
              needsNetwork
              variant="danger"
              label={t('cancel.action')}
              onPress={() => setCancelling(true)}
            />
          )}
        </Column>
      </Column>
      {cancelling && <CancelSheet order={order} onClose={() => setCancelling(false)} />}
    </OrderFrame>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
