import { useTranslation } from 'react-i18next';
import { confirm } from '../../ui/confirm';
import { useSignOut } from '../sign-in/use-sign-out';
import { useSaveDrafts } from './entry/open-drafts';

/** Signs out, but asks first if that would lose typed values. */
export function useLeaveDesk(): () => Promise<void> {
  const { t } = useTranslation(['operator', 'common']);
  const saveDrafts = useSaveDrafts();
  const signOut = useSignOut();
  return async () => {
    const question = {
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      action: t('common:signOut'),
      destructive: true,
    };
    if ((await saveDrafts()) || (await confirm(question))) await signOut();
  };
}
