import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { OfflineBanner } from '../../../ui/offline-banner';
import { Screen } from '../../../ui/screen';
import { AccountSheet } from '../account-sheet';
import { useDeskWidth } from '../desk-width';
import { useOpenOrder } from '../use-open-order';
import { QueueControls } from './queue-controls';
import { QueueList } from './queue-list';
import { useQueue } from './use-queue';

function PhoneQueue(): ReactNode {
  const { t } = useTranslation('operator');
  const queue = useQueue();
  const { open } = useOpenOrder();
  const [showsAccount, setShowsAccount] = useState(false);
  return (
    <Screen
      title={t('sections.orders')}
      action={
        <IconButton
          icon={CircleUserRound}
          label={t('account')}
          onPress={() => setShowsAccount(true)}
        />
      }
      scroll={false}
      pinned={<QueueControls />}
    >
      <QueueList header={<OfflineBanner query={queue} />} queue={queue} onOpen={open} />
      {showsAccount && <AccountSheet onClose={() => setShowsAccount(false)} />}
    </Screen>
  );
}

/** In a wide window the queue has a pane of its own, and this is the place of the order. */
export function QueueScreen(): ReactNode {
  const { t } = useTranslation('operator');
  if (!useDeskWidth().wide) return <PhoneQueue />;
  return (
    <Column grow justify="center">
      <EmptyState icon={ScanLine} title={t('queue.choose')} message={t('queue.chooseHint')} />
    </Column>
  );
}
