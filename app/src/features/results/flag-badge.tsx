import type { Reading } from '@lab/core/api/results';
import { shownFlag } from '@lab/core/rules/flag';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import type { ColorName } from '../../ui/theme';
import { useReadingText } from './use-reading-text';

export type Judged = Pick<Reading, 'flag'> & { marks?: Readonly<Reading['marks']> };

const LOOKS = {
  low: { tone: 'low', icon: ArrowDown },
  normal: { tone: 'normal', icon: Check },
  high: { tone: 'high', icon: ArrowUp },
  abnormal: { tone: 'notice', icon: CircleAlert },
} as const;

export function flagColor({ flag, marks = [] }: Judged): ColorName {
  const shown = shownFlag({ flag, marks });
  return shown === 'none' ? 'muted' : LOOKS[shown].tone;
}

/** A flag as word, icon and colour. Draws nothing for a value that was not judged. */
export function FlagBadge({ flag, marks = [] }: Judged): ReactNode {
  const text = useReadingText();
  const shown = shownFlag({ flag, marks });
  return shown === 'none' ? null : <Badge label={text.flag(shown)} {...LOOKS[shown]} />;
}
