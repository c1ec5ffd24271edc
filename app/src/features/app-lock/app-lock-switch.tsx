import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { SwitchRow } from '../../ui/switch-row';
import { toast } from '../../ui/toast';
import { appLock, askToUnlock, phoneHasLock } from './phone-unlock';

async function setLock(enabled: boolean): Promise<void> {
  if (await askToUnlock()) appLock.enabled = enabled;
}

export function AppLockSwitch(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('lock.setting')}
      subtitle={t('lock.settingHint')}
      value={useSnapshot(appLock).enabled}
      onChange={async (enabled) =>
        enabled && !(await phoneHasLock()) ? toast(t('lock.noPhoneLock')) : setLock(enabled)
      }
    />
  );
}
