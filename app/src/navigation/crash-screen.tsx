import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../infra/services';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { monitor } = useServices();
  useEffect(() => monitor.reportCrash(error), [monitor, error]);
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('tryAgain'), onPress: retry }}
      />
    </Screen>
  );
}
