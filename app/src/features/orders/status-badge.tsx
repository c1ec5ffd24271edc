import type { OrderStatus } from '@lab/core/rules/order-status';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

// No green or red: those colours speak of results.
const LOOKS: Record<OrderStatus, { tone: Tone; icon: LucideIcon }> = {
  preliminary: { tone: 'notice', icon: Inbox },
  confirmed: { tone: 'accent', icon: CalendarCheck },
  sample_taken: { tone: 'accent', icon: TestTube },
  in_progress: { tone: 'accent', icon: Hourglass },
  completed: { tone: 'neutral', icon: CheckCheck },
  cancelled: { tone: 'neutral', icon: CircleX },
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation('orders');
  return <Badge label={t(`status.${status}`)} {...LOOKS[status]} />;
}
