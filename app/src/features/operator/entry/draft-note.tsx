import { isSaved } from '@lab/core/rules/working-draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useDeskWidth } from '../desk-width';
import { PINNED_TEXT_SCALE } from '../order/order-frame';
import type { DraftStore } from './draft-store';
import { FooterWarning } from './footer-warning';

type Props = DraftStore['state'] & {
  timezone: string;
  isDone: boolean;
  /** What stands in the way of the review. A press leads to it. */
  obstacle: string | undefined;
  onPress: () => void;
};

export function DraftNote({
  draft,
  saveFailed,
  timezone,
  isDone,
  obstacle,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const { table } = useDeskWidth();

  function words(): string {
    if (saveFailed) return t('draft.failed');
    if (isDone) return t('draft.howToCorrect');
    if (!isSaved(draft)) return t('draft.saving');
    if (!draft.savedAt || draft.entries.size === 0) return t('draft.publishAny');
    const saved = t('draft.saved', { time: format.time(draft.savedAt, timezone) });
    return table ? `${saved} ${t('draft.unseen')}` : saved;
  }

  const note = (
    <Text
      variant="label"
      color={saveFailed ? 'high' : 'muted'}
      strong={saveFailed}
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      role={saveFailed ? 'alert' : undefined}
    >
      {words()}
    </Text>
  );
  if (!obstacle) return note;
  return (
    <Touchable onPress={onPress}>
      <FooterWarning message={obstacle}>{note}</FooterWarning>
    </Touchable>
  );
}
