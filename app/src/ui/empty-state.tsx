import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../i18n/use-error-text';
import { errorCode } from '../infra/api-error';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, space } from './theme';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} color="accent" size={32} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <EmptyState
      icon={errorCode(error) === 'offline' ? WifiOff : CircleAlert}
      title={t('notLoaded')}
      message={errorText(error)}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  disc: {
    padding: 20,
    marginBottom: space.sm,
    borderRadius: 36,
    backgroundColor: colors.accentTint,
  },
  action: { marginTop: space.md },
}));
