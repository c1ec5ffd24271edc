import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/screen';

export default function Route(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('tabs.profile')} />;
}
