import Bell from 'lucide-react-native/icons/bell';
import Hospital from 'lucide-react-native/icons/hospital';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { usePushPermission } from '../../infra/push';
import { useMe } from '../../infra/use-me';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { OwnCityPicker } from '../cities/own-city-picker';
import { useCity } from '../cities/use-cities';
import { OfficePicker } from '../offices/office-picker';
import { useChooseOffice } from '../offices/use-choose-office';
import { useOffice } from '../offices/use-offices';
import { DoctorEmailSheet } from './doctor-email-sheet';
import { LanguageSheet } from './language-sheet';

export function SettingsSection(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const { doctorEmail, chosenOfficeId } = useMe();
  const city = useCity();
  const office = useOffice(chosenOfficeId);
  const push = usePushPermission();
  const { choose } = useChooseOffice();
  const [sheet, setSheet] = useState<'doctor' | 'city' | 'office' | 'language'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <SectionHeader small title={t('profile.settings')} />
      <RowsCard>
        <ListRow
          icon={Stethoscope}
          title={t('profile.doctorEmail')}
          subtitle={doctorEmail ?? t('profile.noDoctorEmail')}
          onPress={() => setSheet('doctor')}
        />
        <ListRow
          needsNetwork
          icon={MapPin}
          title={t('city.label')}
          value={city && format.name(city)}
          onPress={() => setSheet('city')}
        />
        <ListRow
          needsNetwork
          icon={Hospital}
          title={t('profile.office')}
          subtitle={office ? format.address(office) : t('profile.noOffice')}
          onPress={() => setSheet('office')}
        />
        <ListRow
          icon={Languages}
          title={t('common:language')}
          value={LANGUAGE_NAMES[format.locale]}
          onPress={() => setSheet('language')}
        />
        {push && (
          <ListRow
            icon={Bell}
            title={t('push.setting')}
            value={t(push.granted ? 'push.on' : 'push.off')}
            onPress={push.change}
          />
        )}
      </RowsCard>
      {sheet === 'doctor' && <DoctorEmailSheet onClose={close} />}
      {sheet === 'city' && <OwnCityPicker onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'office' && (
        <OfficePicker selectedId={chosenOfficeId} onChoose={choose} onClose={close} />
      )}
    </>
  );
}
