import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import type { ChoiceProps } from './option';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';
import { Touchable } from './touchable';
import { useRoom } from './use-room';

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const { tight } = useRoom();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'text' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !tight && styles.equal]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={ink} size={18} />}
              <Text variant="secondary" color={ink} strong={selected} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  equal: { flexBasis: 0 },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.touch,
    padding: space.xs,
    borderRadius: radius.card,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.sunken,
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.border },
}));
