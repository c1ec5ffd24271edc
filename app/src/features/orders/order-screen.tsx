import type { OrderRecord } from '@lab/core/api/records';
import { dateIn } from '@lab/core/rules/calendar';
import { BEFORE_SAMPLE, isUnderWay } from '@lab/core/rules/order-status';
import { useLocalSearchParams, useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { useOffice } from '../offices/use-offices';
import { useRecords } from '../records/use-records';
import { ExpectedDate } from './expected-date';
import { OrderActions } from './order-actions';
import { OrderChanges } from './order-changes';
import { OrderCode } from './order-code';
import { OrderPlace } from './order-place';
import { OrderTests } from './order-tests';
import { Preparation } from './preparation';
import { RepeatOrderButton } from './repeat-order-button';
import { ReportProgress } from './report-progress';
import { Timeline } from './timeline';
import { useOrderReveal } from './use-order-reveal';

function OrderDetail({ order, report }: OrderRecord): ReactNode {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const office = useOffice(order.officeId);
  const veiled = !!useOrderReveal(order.id);
  const today = dateIn(order.timezone, new Date());
  const beforeSample = BEFORE_SAMPLE.includes(order.status);
  return (
    <>
      <OrderCode order={order} />
      {order.cancelledByLab && (
        <Banner title={t('cancelledByLab')} message={order.cancelReason ?? undefined} />
      )}
      {!!report?.version && (
        <Button
          icon={FileText}
          label={t('openReport')}
          onPress={() => router.navigate(`/report/${order.id}`)}
        />
      )}
      {!isUnderWay(order.status) && <RepeatOrderButton order={order} />}
      <OrderChanges order={order} />
      <Card gap="md">
        <Timeline order={order} />
        {beforeSample && (
          <>
            <Divider />
            <ExpectedDate
              tests={order.lines}
              today={today}
              visitDate={order.slotDate}
              office={office}
            />
          </>
        )}
        {report && <ReportProgress report={report} today={today} />}
      </Card>
      <OrderPlace order={order} />
      <OrderTests order={order} />
      {beforeSample && <Preparation tests={order.lines} veiled={veiled} />}
      {isUnderWay(order.status) && <RepeatOrderButton order={order} />}
      <OrderActions order={order} />
    </>
  );
}

export function OrderScreen(): ReactNode {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const record = records.data?.find(({ order }) => order.id === id);
  return (
    <Screen
      title={t('order')}
      subtitle={record?.order.patient.name}
      back="/orders"
      onRefresh={records.refetch}
    >
      <OfflineBanner query={records} />
      {!record && records.isSuccess && !records.isFetching ? (
        <EmptyState
          icon={SearchX}
          title={t('missing')}
          action={{ label: t('allOrders'), onPress: () => router.dismissTo('/orders') }}
        />
      ) : (
        <QueryState query={{ data: record, error: records.error, refetch: records.refetch }}>
          {(found) => <OrderDetail key={id} {...found} />}
        </QueryState>
      )}
    </Screen>
  );
}
