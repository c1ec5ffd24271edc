import type { Report } from '@lab/core/api/results';
import { dateIn } from '@lab/core/rules/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { RowsCard } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useShowOrder } from '../../orders/use-show-order';
import { useReportFile } from './report-files';

export const ReportDetails = memo(function ReportDetails({
  report,
}: {
  report: Report;
}): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const format = useFormat();
  const fhir = useReportFile(report, 'fhir');
  const showOrder = useShowOrder();
  const { patient, takenAt, timezone } = report;
  const age = format.age(patient.birthDate, dateIn(timezone, takenAt));
  return (
    <Column gap="md">
      <Text variant="label" color="muted" align="center">
        {t('report.disclaimer')}
      </Text>
      <RowsCard>
        <ListRow
          icon={UserRound}
          title={patient.name}
          subtitle={[
            t(`common:sex.${patient.sex}`),
            format.date(patient.birthDate, 'numeric'),
            age,
          ].join(' · ')}
        />
        <ListRow
          icon={ClipboardList}
          title={t('report.openOrder')}
          subtitle={t('report.taken', { date: format.dateTime(takenAt, timezone) })}
          onPress={() => showOrder(report.orderId)}
        />
        {report.version > 0 && (
          <ListRow
            icon={Share}
            title={t('report.exportFhir')}
            subtitle={t('report.fhirHint')}
            needsNetwork={fhir.needsNetwork}
            onPress={fhir.save}
          />
        )}
      </RowsCard>
    </Column>
  );
});
