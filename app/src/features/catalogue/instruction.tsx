import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function Instruction({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon icon={icon} color="accent" />
      <Text variant="secondary" grow>
        {text}
      </Text>
    </Row>
  );
}
