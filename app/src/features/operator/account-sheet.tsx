import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLocale } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useOffice } from '../offices/use-offices';
import { LanguageSheet } from '../profile/language-sheet';
import { spacedPhone } from '../sign-in/spaced-phone';
import { useLeaveDesk } from './use-leave-desk';

export function AccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['operator', 'common']);
  const me = useMe();
  const format = useFormat();
  const office = useOffice(me.officeId ?? undefined);
  const locale = useLocale();
  const leave = useLeaveDesk();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  return (
    <Sheet title={t('account')} onClose={onClose}>
      <RowsCard>
        <ListRow
          icon={CircleUserRound}
          title={me.name ?? t('role')}
          subtitle={spacedPhone(me.phone)}
        />
        {office && (
          <ListRow icon={MapPin} title={format.name(office)} subtitle={format.address(office)} />
        )}
        <ListRow
          icon={Languages}
          title={t('common:language')}
          value={LANGUAGE_NAMES[locale]}
          onPress={() => setChoosingLanguage(true)}
        />
        <ListRow icon={LogOut} title={t('common:signOut')} trailing={null} onPress={leave} />
      </RowsCard>
      {choosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </Sheet>
  );
}
