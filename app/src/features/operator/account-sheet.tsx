import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLocale } from '../../i18n/language';
import { useMe } from '../../infra/use-me';
import { RowsCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { LanguageSheet } from '../profile/language-sheet';
import { spacedPhone } from '../sign-in/spaced-phone';
import { useLeaveDesk } from './use-leave-desk';

/** On a phone, what the foot of the rail holds in a wide window. */
export function AccountButton(): ReactNode {
  const { t } = useTranslation(['operator', 'common']);
  const me = useMe();
  const locale = useLocale();
  const leave = useLeaveDesk();
  const [open, setOpen] = useState<'account' | 'language'>();
  return (
    <>
      <IconButton icon={CircleUserRound} label={t('account')} onPress={() => setOpen('account')} />
      {open && (
        <Sheet title={t('account')} onClose={() => setOpen(undefined)}>
          <RowsCard>
            <ListRow
              icon={CircleUserRound}
              title={me.name ?? t('role')}
              subtitle={spacedPhone(me.phone)}
            />
            <ListRow
              icon={Languages}
              title={t('common:language')}
              value={LANGUAGE_NAMES[locale]}
              onPress={() => setOpen('language')}
            />
            <ListRow icon={LogOut} title={t('common:signOut')} trailing={null} onPress={leave} />
          </RowsCard>
          {open === 'language' && <LanguageSheet onClose={() => setOpen('account')} />}
        </Sheet>
      )}
    </>
  );
}
