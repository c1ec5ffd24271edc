import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, size, space } from './theme';
import { Touchable } from './touchable';

interface Props extends BottomTabBarProps {
  icons: Record<string, LucideIcon>;
}

/** Sits on the corner of a tab's icon. */
export function TabBadge({ count }: { count: string | number | undefined }): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Text variant="label" strong color="onAccent" maxFontSizeMultiplier={1}>
        {count}
      </Text>
    </View>
  );
}

/** Tabs as wide as their words: equal fifths of a small phone would cut «Результаты». */
export function TabBar({ state, descriptors, navigation, insets, icons }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { title, tabBarBadge } = descriptors[key]?.options ?? {};
          const selected = index === state.index;
          const ink = selected ? 'accent' : 'muted';
          const press = (): void => {
            const event = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!selected && !event.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={press}
              style={styles.tab}
            >
              {icons[name] && <Icon icon={icons[name]} color={ink} size={24} />}
              <Text
                variant="label"
                color={ink}
                strong={selected}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {title}
              </Text>
              <TabBadge count={tabBarBadge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '55%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
}));
