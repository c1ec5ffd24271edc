import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { useOnline } from '../infra/connection';
import { Banner } from './banner';

interface Props {
  query: { dataUpdatedAt: number; isError?: boolean };
}

/** Says how old the data is, while offline or after a failed refresh. */
export function OfflineBanner({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if ((online && !query.isError) || !query.dataUpdatedAt) return null;
  return (
    <Banner
      icon={WifiOff}
      title={t(online ? 'notRefreshed' : 'errors.offline')}
      message={t('lastUpdated', { when: format.recently(new Date(query.dataUpdatedAt)) })}
    />
  );
}
