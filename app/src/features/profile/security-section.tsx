import { deleteMe } from '@lab/core/api/account';
import { signOutOthers } from '@lab/core/api/auth';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useApi } from '../../infra/services';
import { endSession } from '../../infra/session';
import { RowsCard } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { toast } from '../../ui/toast';
import { useErrorToast } from '../../ui/use-error-toast';
import { AppLockSwitch } from '../app-lock/app-lock-switch';
import { useSignOut } from '../sign-in/use-sign-out';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const api = useApi();
  const showError = useErrorToast();

  const actions = {
    signOut: useSignOut(),
    async signOutOthers() {
      await api.call(signOutOthers);
      toast(t('signOutOthers.done'));
    },
    async deleteAccount() {
      await api.call(deleteMe);
      await endSession();
      toast(t('deleteAccount.done'));
    },
  };

  async function ask(name: keyof typeof actions): Promise<void> {
    const agreed = await confirm({
      title: t(`${name}.title`),
      message: t(`${name}.message`),
      action: t(`${name}.action`),
      destructive: name === 'deleteAccount',
    });
    if (agreed) await actions[name]().catch(showError);
  }

  return (
    <>
      <SectionHeader small title={t('profile.security')} />
      <RowsCard>
        {Platform.OS !== 'web' && <AppLockSwitch />}
        <ListRow
          needsNetwork
          icon={MonitorSmartphone}
          title={t('signOutOthers.label')}
          trailing={null}
          onPress={() => ask('signOutOthers')}
        />
        <ListRow
          icon={LogOut}
          title={t('common:signOut')}
          trailing={null}
          onPress={() => ask('signOut')}
        />
        <ListRow
          danger
          needsNetwork
          icon={Trash}
          title={t('deleteAccount.label')}
          trailing={null}
          onPress={() => ask('deleteAccount')}
        />
      </RowsCard>
    </>
  );
}
