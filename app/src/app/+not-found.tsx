import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export default function NotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={t('noPage.title')}
        action={{ label: t('noPage.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
