import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { TabBadge } from '../../ui/tab-bar';
import { Text } from '../../ui/text';
import { makeStyles, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWaitingBadge } from '../lab-feed/use-waiting';
import { AccountSheet } from './account-sheet';
import { DESK_SECTIONS } from './desk-sections';
import { RAIL_WIDTH } from './desk-width';
import { useLeaveDesk } from './use-leave-desk';

interface ItemProps {
  icon: LucideIcon;
  label: string;
  badge?: string;
  /** Makes the item a tab. */
  selected?: boolean;
  onPress: () => unknown;
}

function RailItem({ icon, label, badge, selected, onPress }: ItemProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={() => void onPress()}
      style={styles.item}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon icon={icon} color={ink} size={22} />
      </View>
      <Text
        variant="label"
        color={ink}
        strong={selected}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      <TabBadge count={badge} />
    </Touchable>
  );
}

interface Props {
  section: string;
  /** Another screen lies above the sections. */
  covered: boolean;
}

export function Rail({ section, covered }: Props): ReactNode {
  const { t } = useTranslation(['operator', 'common']);
  const styles = useStyles();
  const router = useRouter();
  const leave = useLeaveDesk();
  const waiting = useWaitingBadge();
  const [showsAccount, setShowsAccount] = useState(false);
  return (
    <SafeAreaView edges={['top', 'bottom']} role="navigation" style={styles.rail}>
      <Column align="center">
        <Logo />
      </Column>
      <Column role="tablist" grow gap="lg" style={styles.sections}>
        {DESK_SECTIONS.map(({ route, href, label, icon }) => (
          <RailItem
            key={href}
            icon={icon}
            label={t(label)}
            badge={route === 'feed' ? waiting : undefined}
            selected={href === section}
            onPress={() => (covered ? router.dismissTo(href) : router.navigate(href))}
          />
        ))}
      </Column>
      <RailItem icon={CircleUserRound} label={t('account')} onPress={() => setShowsAccount(true)} />
      <RailItem icon={LogOut} label={t('common:signOut')} onPress={leave} />
      {showsAccount && <AccountSheet onClose={() => setShowsAccount(false)} />}
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: {
    width: RAIL_WIDTH,
    gap: space.lg,
    paddingVertical: 20,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  sections: { paddingTop: space.sm },
  item: { alignItems: 'center', gap: 2 },
  pill: {
    width: size.touch,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentTint },
}));
