import { Tabs } from 'expo-router/js-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewReportCount } from '../features/results/use-new-reports';
import { TabBar } from '../ui/tab-bar';

const ICONS = {
  catalogue: LayoutGrid,
  orders: ClipboardList,
  results: FileChartColumn,
  offices: MapPin,
  profile: UserRound,
};

export function PatientTabs(): ReactNode {
  const { t } = useTranslation();
  const newReports = useNewReportCount();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} icons={ICONS} />}
    >
      <Tabs.Screen name="catalogue" options={{ title: t('tabs.catalogue') }} />
      <Tabs.Screen name="orders" options={{ title: t('tabs.orders') }} />
      <Tabs.Screen name="results" options={{ title: t('tabs.results'), tabBarBadge: newReports }} />
      <Tabs.Screen name="offices" options={{ title: t('tabs.offices') }} />
      <Tabs.Screen name="profile" options={{ title: t('tabs.profile') }} />
    </Tabs>
  );
}
