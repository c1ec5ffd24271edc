import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gutter, GutterContext } from './gutter';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { makeStyles, space } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface Props extends Partial<HeaderProps> {
  children?: ReactNode;
  /** Stays under the title while the content scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A footer on the canvas, with no bar behind it. */
  plainFooter?: boolean;
  /** False where a `List` or a map fills the screen. */
  scroll?: boolean;
  /** Uses a wide window's whole width instead of a centred column. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen(props: Props): ReactNode {
  const {
    title,
    children,
    pinned,
    footer,
    plainFooter,
    scroll = true,
    wide,
    onRefresh,
    scrollRef,
    ...header
  } = props;
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const insets = useSafeAreaInsets();
  // A tab bar already keeps clear of the home bar.
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <GutterContext value={wide ? 'wide' : 'column'}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, edges]}>
        <Gutter>
          {title !== undefined && <ScreenHeader title={title} {...header} />}
          {!!pinned && (
            <View style={[styles.pinned, title === undefined && styles.topmost]}>{pinned}</View>
          )}
        </Gutter>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrolled}
          >
            <Gutter style={[styles.content, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}>
              {children}
            </Gutter>
          </ScrollView>
        ) : (
          <View style={styles.filled}>{children}</View>
        )}
        {!!footer && (
          <View style={!plainFooter && styles.bar}>
            <Gutter style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
              {footer}
            </Gutter>
          </View>
        )}
      </KeyboardAvoidingView>
    </GutterContext>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  pinned: { gap: space.md, paddingBottom: space.md },
  topmost: { paddingTop: space.sm },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md },
  filled: { flex: 1 },
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  footer: { gap: space.sm, paddingTop: space.md },
}));
