import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';

/** Drawn only in a browser, where the shortcuts work. */
export function KeyHint({ keys, label }: { keys: string[]; label?: string }): ReactNode {
  const styles = useStyles();
  if (Platform.OS !== 'web') return null;
  return (
    <Row>
      <Row gap="xs">
        {keys.map((key) => (
          <View key={key} style={styles.key}>
            <Text variant="label">{key}</Text>
          </View>
        ))}
      </Row>
      {!!label && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  key: {
    minWidth: space.xl,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
