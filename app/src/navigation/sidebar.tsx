import { router, useSegments, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useNewReportCount } from '../features/results/use-new-reports';
import { useFormat } from '../i18n/use-format';
import { useLab } from '../infra/use-lab';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Logo } from '../ui/logo';
import { Text } from '../ui/text';
import { makeStyles, radius, size, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useTwoMoves } from '../ui/use-two-moves';
import { SECTIONS } from './sections';

/** The tabs of a wide window. They stay beside every screen. */
export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const lab = useLab();
  const newReports = useNewReportCount();
  const segments: string[] = useSegments();
  const inTwoMoves = useTwoMoves();

  function open(tab: Href, selected: boolean): void {
    const show = (): void => router.navigate(tab);
    if (selected && router.canDismiss()) router.dismissTo(tab);
    else if (segments.includes('(tabs)') || !router.canDismiss()) show();
    else inTwoMoves(() => router.dismissAll(), show);
  }

  return (
    <SafeAreaView edges={['top', 'bottom']} role="navigation" style={styles.sidebar}>
      <Row gap="md">
        <Logo />
        <Text variant="secondary" strong grow numberOfLines={3}>
          {lab && format.name(lab)}
        </Text>
      </Row>
      <Column role="tablist" gap="xs">
        {SECTIONS.map(({ name, icon, above }) => {
          const selected = [name, ...above].some((screen) => segments.includes(screen));
          const ink = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => open(`/${name}`, selected)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon icon={icon} color={ink} size={22} />
              <Text grow color={ink} strong={selected}>
                {t(`tabs.${name}`)}
              </Text>
              {name === 'results' && !!newReports && (
                <Badge tone="solid" label={String(newReports)} />
              )}
            </Touchable>
          );
        })}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: {
    width: 264,
    gap: space.xl,
    padding: space.lg,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentTint },
}));
