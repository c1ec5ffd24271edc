import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';
import { space } from './theme';

interface Props {
  title: string;
  small?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export function SectionHeader({ title, small, action }: Props): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" aria-level={2} variant={small ? 'body' : 'heading'} strong>
        {title}
      </Text>
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm, columnGap: space.xl },
  // Keeps its full touch target without making the heading taller.
  action: { margin: -space.md },
});
