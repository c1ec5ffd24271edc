import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';

/** The patient's tabs, each with the screens above the tabs that belong to it. */
export const SECTIONS = [
  { name: 'catalogue', icon: LayoutGrid, above: ['test', 'cart'] },
  { name: 'orders', icon: ClipboardList, above: [] },
  { name: 'results', icon: FileChartColumn, above: ['report', 'trend'] },
  { name: 'offices', icon: MapPin, above: [] },
  { name: 'profile', icon: UserRound, above: [] },
] as const;
