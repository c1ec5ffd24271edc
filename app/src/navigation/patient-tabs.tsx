import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useNewReportCount } from '../features/results/use-new-reports';
import { TabBar } from '../ui/tab-bar';
import { TabScene } from '../ui/tab-scene';
import { useRoom } from '../ui/use-room';
import { SECTIONS } from './sections';

const ICONS = Object.fromEntries(SECTIONS.map(({ name, icon }) => [name, icon]));

export function PatientTabs(): ReactNode {
  const { t } = useTranslation();
  const { wide } = useRoom();
  const newReports = useNewReportCount();
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(bar) =>
        wide ? <View style={{ height: bar.insets.bottom }} /> : <TabBar {...bar} icons={ICONS} />
      }
    >
      {SECTIONS.map(({ name }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: t(`tabs.${name}`), tabBarBadge: name === 'results' ? newReports : 0 }}
        />
      ))}
    </Tabs>
  );
}
