import type { EntrySheet } from '@lab/core/api/results-entry';
import { changesIn } from '@lab/core/rules/draft-entry';
import type { WorkingDraft } from '@lab/core/rules/working-draft';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { IconButton } from '../../../ui/icon-button';
import { dropFocus } from '../keyboard';
import type { DraftStore } from './draft-store';
import { EntryStep } from './entry-step';
import { useDraftStore } from './open-drafts';
import { ReviewStep } from './review-step';

interface Props {
  sheet: EntrySheet;
  banner: ReactNode;
  onRefresh: () => unknown;
  onShowDetails: () => void;
}

export function ResultEntry({ sheet, banner, onRefresh, onShowDetails }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const store = useDraftStore(sheet);
  const { draft, saveFailed } = useSnapshot(store.state, { sync: true }) as DraftStore['state'];
  // The review holds still, so that what is published is exactly what was read.
  const [reviewed, setReviewed] = useState<{ sheet: EntrySheet; draft: WorkingDraft }>();
  const action = (
    <IconButton icon={ReceiptText} label={t('order.details')} onPress={onShowDetails} />
  );

  function review(): void {
    dropFocus();
    setReviewed({ sheet, draft: store.state.draft });
    onRefresh();
  }

  if (!reviewed)
    return <EntryStep {...{ sheet, store, draft, saveFailed, action, banner }} onReview={review} />;
  return (
    <ReviewStep
      sheet={reviewed.sheet}
      changes={changesIn(reviewed.sheet.rows, reviewed.draft.entries)}
      outdated={
        sheet.fingerprint !== reviewed.sheet.fingerprint ||
        draft.seen.version < sheet.version ||
        draft.entries !== reviewed.draft.entries ||
        draft.conflicts.size > 0
      }
      store={store}
      onLeave={() => setReviewed(undefined)}
    />
  );
}
