import type { Office } from '@lab/core/api/offices';
import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { useOffice, useOffices } from './use-offices';

/** Gives a screen the office that its address names, or stands in for it while there is none. */
export function WithOffice({ children }: { children: (office: Office) => ReactNode }): ReactNode {
  const { t } = useTranslation('offices');
  const offices = useOffices();
  const office = useOffice(useLocalSearchParams<{ id: string }>().id);
  if (office) return children(office);
  return (
    <Screen title={t('office')} back="/offices">
      <QueryState query={offices}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            title={t('detail.gone.title')}
            action={{ label: t('detail.gone.action'), onPress: () => router.dismissTo('/offices') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
