import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../../ui/banner';
import { useErrorToast } from '../../../ui/use-error-toast';
import { useRoom } from '../../../ui/use-room';
import { openLocationSettings } from './device-location';
import type { UserLocation } from './use-location';

/** Why the user's position is unknown, and the next step. Draws nothing once it is known. */
export function LocationBanner({ location }: { location: UserLocation }): ReactNode {
  const { t } = useTranslation(['offices', 'common']);
  const showError = useErrorToast();
  const { state } = location;
  const message = useRoom().tight ? '' : t('location.meanwhile');
  const usual = { icon: LocateOff, title: t('location.enable'), message };
  const retry = { label: t('common:tryAgain'), onPress: location.retry };

  switch (state) {
    case 'checking':
    case 'found':
      return null;
    case 'finding':
      return <Banner tone="neutral" icon={Locate} message={t('location.finding')} />;
    case 'failed':
      return <Banner {...usual} title={t('location.failed')} action={retry} />;
    case 'askable':
      return <Banner {...usual} action={{ label: t('location.allow'), onPress: location.ask }} />;
    case 'denied':
    case 'off':
      // A page can't open its browser's settings.
      if (Platform.OS === 'web')
        return <Banner {...usual} message={`${t('location.blocked')} ${message}`} action={retry} />;
      return (
        <Banner
          {...usual}
          message={state === 'off' ? `${t('location.off')} ${message}` : message}
          action={{
            label: t('location.settings'),
            onPress: () => openLocationSettings(state).catch(showError),
          }}
        />
      );
  }
}
