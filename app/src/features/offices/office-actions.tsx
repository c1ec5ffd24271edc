import type { Office } from '@lab/core/api/offices';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { dial } from '../../infra/open-link';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useRoom } from '../../ui/use-room';

interface Props {
  office: Office;
  canRoute: boolean;
  /** One pair among many: quieter, and each button's spoken name says which office it is for. */
  inCard?: boolean;
}

export function OfficeActions({ office, canRoute, inCard }: Props): ReactNode {
  const { t } = useTranslation('offices');
  const address = useFormat().address(office);
  const { tight } = useRoom();
  const named = (label: string) => ({
    label,
    'aria-label': inCard ? `${label}: ${address}` : undefined,
    compact: tight || inCard,
    style: styles.half,
  });
  return (
    <Row wrap align="stretch">
      <Button
        {...named(t('call'))}
        variant="tinted"
        icon={Phone}
        onPress={() => dial(office.phone)}
      />
      <Button
        {...named(t('route.title'))}
        variant={inCard ? 'tinted' : 'primary'}
        icon={canRoute ? Navigation : NavigationOff}
        disabled={!canRoute}
        needsNetwork
        onPress={() => router.push(`/offices/route/${office.id}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
