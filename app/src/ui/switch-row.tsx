import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './list-row';
import { palettes, useColors } from './theme';

interface Props {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { accent, border } = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          trackColor={{ true: accent, false: border }}
          thumbColor={palettes.light.surface}
          onValueChange={(next) => void onChange(next)}
        />
      }
    />
  );
}
