import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { size } from '../../../ui/theme';
import { PINNED_TEXT_SCALE } from '../order/order-frame';

interface Props {
  message: string;
  role?: 'alert';
  children?: ReactNode;
}

/** What stands in the way. A banner in large text would push the footer's buttons off the screen. */
export function FooterWarning({ message, role, children }: Props): ReactNode {
  return (
    <Row role={role} aria-live={role && 'polite'} gap="md" style={styles.warning}>
      <Icon icon={TriangleAlert} color="notice" size={22} />
      <Column grow>
        <Text
          variant="secondary"
          strong
          numberOfLines={4}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        >
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ warning: { minHeight: size.touch } });
