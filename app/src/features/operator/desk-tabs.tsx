import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../ui/tab-bar';
import { TabScene } from '../../ui/tab-scene';
import { useWaitingBadge } from '../lab-feed/use-waiting';
import { DESK_SECTIONS } from './desk-sections';
import { useDeskWidth } from './desk-width';

const ICONS = Object.fromEntries(DESK_SECTIONS.map(({ route, icon }) => [route, icon]));

export function DeskTabs(): ReactNode {
  const { t } = useTranslation('operator');
  const { wide } = useDeskWidth();
  const waiting = useWaitingBadge();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(bar) => !wide && <TabBar {...bar} icons={ICONS} />}
    >
      {DESK_SECTIONS.map(({ route, label }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{ title: t(label), tabBarBadge: route === 'feed' ? waiting : undefined }}
        />
      ))}
    </Tabs>
  );
}
