import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirm } from './confirm';
import { GutterContext } from './gutter';
import { IconButton } from './icon-button';
import { SheetLayer } from './layer';
import { Column, Row } from './layout';
import { Overlays } from './overlays';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';
import { useReloadQuestion } from './use-reload-question';
import { useRoom } from './use-room';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to a list inside it. */
  tall?: boolean;
  /** Holds typed text, so closing it or reloading the page asks first. */
  dirty?: boolean;
}

/** Open while mounted: a bottom sheet on a phone, a dialog in a wide window. */
export function Sheet({ title, onClose, children, footer, tall, dirty }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { cramped } = useRoom();
  const wide = useWindowDimensions().width >= size.column;
  useReloadQuestion(() => !!dirty);

  async function close(): Promise<void> {
    const question = {
      title: t('discard.title'),
      action: t('discard.action'),
      cancel: t('discard.cancel'),
      destructive: true,
    };
    if (!dirty || (await confirm(question))) onClose();
  }

  return (
    <SheetLayer label={title} onBack={() => void close()}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={() => void close()}
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => void close()}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant={cramped ? 'body' : 'heading'} strong grow>
              {title}
            </Text>
            <IconButton icon={X} color="muted" label={t('close')} onPress={close} />
          </Row>
          <GutterContext value={tall ? 'wide' : 'applied'}>
            {tall ? (
              <Column grow>{children}</Column>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </GutterContext>
          {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </SheetLayer>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.hairline}`,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.canvas,
  },
  dialog: {
    width: size.dialog,
    maxHeight: size.column,
    marginBottom: space.xl,
    borderRadius: radius.sheet,
  },
  tall: { flex: 1 },
  header: { padding: space.sm, paddingLeft: space.lg },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
