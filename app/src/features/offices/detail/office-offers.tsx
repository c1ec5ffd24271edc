import type { Office } from '@lab/core/api/offices';
import House from 'lucide-react-native/icons/house';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/badge';
import { Card, RowsCard } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';

export function Services({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation('offices');
  const services = useFormat().pick(office.services, office.servicesEn);
  if (services.length === 0 && !office.homeService) return null;
  return (
    <>
      <SectionHeader small title={t('detail.services')} />
      <Card>
        <Row wrap>
          {services.map((service, index) => (
            <Badge key={index} tone="neutral" label={service} />
          ))}
          {office.homeService && <Badge icon={House} label={t('filters.homeService')} />}
        </Row>
      </Card>
    </>
  );
}

export function Doctors({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation('offices');
  const doctors = useFormat().pick(office.doctors, office.doctorsEn);
  if (doctors.length === 0) return null;
  return (
    <>
      <SectionHeader small title={t('detail.doctors')} />
      <RowsCard>
        {doctors.map(({ specialty, schedule }, index) => (
          <ListRow key={index} icon={Stethoscope} title={specialty} subtitle={schedule} />
        ))}
      </RowsCard>
      <Text variant="secondary" color="muted">
        {t('detail.booking')}
      </Text>
    </>
  );
}
