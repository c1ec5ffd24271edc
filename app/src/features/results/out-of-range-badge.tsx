import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

/** Says nothing at zero: the app never tells a patient that all is normal. */
export function OutOfRangeBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('results');
  if (count === 0) return null;
  return <Badge tone="notice" icon={CircleAlert} label={t('outOfRange', { number: count })} />;
}
