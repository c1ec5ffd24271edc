import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string | null;
}

/** One fact inside a card. */
export function NoteRow({ icon, title, hint }: Props): ReactNode {
  return (
    <Row gap="md">
      <Icon icon={icon} color="accent" />
      <Column grow>
        <Text variant="secondary" strong>
          {title}
        </Text>
        {!!hint && (
          <Text variant="label" color="muted">
            {hint}
          </Text>
        )}
      </Column>
    </Row>
  );
}
