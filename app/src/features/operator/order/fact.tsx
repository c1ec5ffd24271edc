import type { ReactNode } from 'react';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';

export function Fact({
  label,
  value,
  large,
}: {
  label: string;
  value: string;
  large?: boolean;
}): ReactNode {
  return (
    <Column accessible>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant={large ? 'heading' : 'body'} strong>
        {value}
      </Text>
    </Column>
  );
}
