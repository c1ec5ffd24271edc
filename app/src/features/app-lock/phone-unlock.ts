import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { t } from 'i18next';
import { accountState } from '../../infra/account-state';

export const appLock = accountState('app-lock', { enabled: false });

let prompting = false;

/** Android shows its PIN pad as another app, which must not count as leaving this one. */
export const isPrompting = (): boolean => prompting;

export const phoneHasLock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for the phone's own face, finger or passcode. */
export async function askToUnlock(): Promise<boolean> {
  if (prompting) return false;
  prompting = true;
  try {
    // Removing the phone's lock took its passcode, and would otherwise shut its owner out.
    if (!(await phoneHasLock())) return true;
    const { success } = await authenticateAsync({
      promptMessage: t('lock.prompt', { ns: 'account' }),
      cancelLabel: t('cancel'),
    });
    return success;
  } finally {
    prompting = false;
  }
}
