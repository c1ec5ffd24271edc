import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { proxy, useSnapshot } from 'valtio';
import { Button } from './button';
import { DialogLayer } from './layer';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';
import { useRoom } from './use-room';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
  destructive?: boolean;
  /** Is about no screen, and so stays when another one opens. */
  onAnyScreen?: boolean;
}

const dialog = proxy<{ open?: Question & { resolve: (yes: boolean) => void } }>({});

function answer(yes: boolean): void {
  dialog.open?.resolve(yes);
  dialog.open = undefined;
}

export const dismissQuestion = (): void => answer(false);

export function dismissScreenQuestion(): void {
  if (!dialog.open?.onAnyScreen) dismissQuestion();
}

/** Asks a yes-or-no question. React Native's own `Alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();
  Keyboard.dismiss();
  return new Promise((resolve) => (dialog.open = { ...question, resolve }));
}

/** For a question that follows the server's answer: if its screen was left meanwhile, it is a no. */
export function useConfirmIfShown(): typeof confirm {
  const navigation = useNavigation();
  return async (question) => navigation.isFocused() && confirm(question);
}

export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useSnapshot(dialog);
  const padding = useRoom().tight ? space.lg : space.xl;
  if (!open) return null;
  return (
    <DialogLayer label={open.title} onBack={dismissQuestion}>
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.centred, { padding }]}>
        <View style={[styles.dialog, { padding }]}>
          <Text role="heading" aria-level={2} variant="heading">
            {open.title}
          </Text>
          {!!open.message && <Text color="muted">{open.message}</Text>}
          <Row wrap style={styles.buttons}>
            <Button
              grow
              variant="outline"
              label={open.cancel ?? t('cancel')}
              onPress={dismissQuestion}
            />
            <Button
              grow
              variant={open.destructive ? 'destructive' : 'primary'}
              label={open.action}
              onPress={() => answer(true)}
            />
          </Row>
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  buttons: { marginTop: space.md },
}));
