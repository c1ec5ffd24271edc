import type { WaitingItem } from '@lab/core/api/lab-feed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PatientComparison } from './patient-comparison';
import { WaitingActions } from './waiting-actions';
import { stateOf } from './waiting-state';
import { WaitingValues } from './waiting-values';

export function WaitingCard({ item }: { item: WaitingItem }): ReactNode {
  const { t } = useTranslation('labFeed');
  const format = useFormat();
  const { patient, order, rows, cause } = item;
  const state = stateOf(item);
  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="label" color="muted">
          {t('received', { number: item.messageId, when: format.recently(item.receivedAt) })}
        </Text>
        <Text variant="heading">{t(`reasons.${state}.title`)}</Text>
        <Text variant="secondary" color="muted">
          {t(`reasons.${state}.advice`)}
        </Text>
      </Column>
      {rows.some(({ critical }) => critical) && (
        <Badge tone="high" icon={TriangleAlert} label={t('critical')} />
      )}
      {cause && (
        <Banner
          title={cause.line ? t('line', { line: cause.line }) : undefined}
          message={t(`faults.${cause.fault}`)}
        />
      )}
      {patient && <PatientComparison sent={patient} numbers={item.numbers} order={order} />}
      {patient && <WaitingValues item={item} />}
      <WaitingActions item={item} />
    </Card>
  );
}
