import { useTranslation } from 'react-i18next';
import { useOnline } from '../infra/connection';
import { toast } from './toast';

/** Offline, an action that needs the network is `blocked`, and a tap says why. */
export function useNetworkAction(
  action: (() => unknown) | undefined,
  needsNetwork: boolean | undefined,
): { blocked: boolean; press: () => void } {
  const { t } = useTranslation();
  const blocked = !useOnline() && needsNetwork === true;
  return { blocked, press: () => void (blocked ? toast(t('errors.offline')) : action?.()) };
}
