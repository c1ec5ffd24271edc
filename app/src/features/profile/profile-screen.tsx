import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useLab } from '../../infra/use-lab';
import { useMe, useRefreshedMe } from '../../infra/use-me';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { usePeople } from '../people/use-people';
import { spacedPhone } from '../sign-in/spaced-phone';
import { FamilySection } from './family-section';
import { HelpSection } from './help-section';
import { LabNotice } from './lab-notice';
import { PersonalDataSheet } from './personal-data-sheet';
import { SecuritySection } from './security-section';
import { SettingsSection } from './settings-section';

function PersonalCard(): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { phone, email } = useMe();
  const [{ name, sex, birthDate }] = usePeople('order');
  const [editing, setEditing] = useState(false);
  const details = [
    `${format.date(birthDate, 'numeric')} · ${t(`profile.sex.${sex}`)}`,
    spacedPhone(phone),
    email,
  ];
  return (
    <>
      <Card gap="xs" onPress={() => setEditing(true)}>
        <Row>
          <Text variant="heading" grow>
            {name}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </Row>
        <Text variant="secondary" color="muted">
          {details.filter(Boolean).join('\n')}
        </Text>
      </Card>
      {editing && <PersonalDataSheet onClose={() => setEditing(false)} />}
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const lab = useLab();
  const { refetch } = useRefreshedMe();
  const version = t('profile.version', { version: Constants.expoConfig?.version });
  return (
    <Screen title={t('common:tabs.profile')} onRefresh={refetch}>
      <PersonalCard />
      <FamilySection />
      <SettingsSection />
      <HelpSection />
      <SecuritySection />
      <LabNotice />
      <Text variant="label" color="muted" align="center">
        {[lab && format.name(lab), lab?.licence, version].filter(Boolean).join('\n')}
      </Text>
    </Screen>
  );
}
