import Constants from 'expo-constants';
import Headset from 'lucide-react-native/icons/headset';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dial, writeMail } from '../../infra/open-link';
import { useLab } from '../../infra/use-lab';
import { useMe } from '../../infra/use-me';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useOffice } from '../offices/use-offices';
import { spacedPhone } from '../sign-in/spaced-phone';

export function HelpSection(): ReactNode {
  const { t } = useTranslation('account');
  const lab = useLab();
  const office = useOffice(useMe().chosenOfficeId);
  if (!lab) return null;
  const subject = `${t('profile.feedbackSubject')} (${Platform.OS} ${Constants.expoConfig?.version})`;
  return (
    <>
      <SectionHeader small title={t('profile.help')} />
      <RowsCard>
        {office && (
          <ListRow
            icon={Phone}
            title={t('profile.callOffice')}
            subtitle={spacedPhone(office.phone)}
            onPress={() => dial(office.phone)}
          />
        )}
        <ListRow
          icon={Headset}
          title={t('profile.callSupport')}
          subtitle={spacedPhone(lab.supportPhone)}
          onPress={() => dial(lab.supportPhone)}
        />
        <ListRow
          icon={Mail}
          title={t('profile.feedback')}
          subtitle={lab.feedbackEmail}
          onPress={() => writeMail(lab.feedbackEmail, subject)}
        />
      </RowsCard>
    </>
  );
}
