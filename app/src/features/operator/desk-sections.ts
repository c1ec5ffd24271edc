import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';

/** The rail's items, and a phone's tabs. `route` names a file of `app/desk/(sections)`. */
export const DESK_SECTIONS = [
  { route: 'index', href: '/desk', label: 'sections.orders', icon: ClipboardList },
  { route: 'visits', href: '/desk/visits', label: 'sections.visits', icon: House },
  { route: 'feed', href: '/desk/feed', label: 'sections.feed', icon: Inbox },
] as const;
