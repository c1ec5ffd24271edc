import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { makeStyles, size, useColors } from '../../../ui/theme';
import type { Pin } from './map-props';
import { PIN_DOT, PIN_LOOKS, PIN_RIM } from './pin-look';

export function PinFace({ pin }: { pin: Pin }): ReactNode {
  const styles = useStyles();
  const { diameter, ground, dot } = PIN_LOOKS[pin.kind];
  const backgroundColor = useColors()[ground];
  return (
    // Android sizes the marker by its first child, which therefore must not be optimised away.
    <View
      collapsable={false}
      accessible
      role={pin.onPress ? 'button' : 'img'}
      aria-label={pin.label}
      style={[styles.centred, styles.target]}
    >
      <View
        style={[
          styles.centred,
          styles.disc,
          { width: diameter, height: diameter, backgroundColor },
        ]}
      >
        {dot && <View style={styles.dot} />}
        {pin.count !== undefined && (
          <Text variant="label" strong color="onAccent" allowFontScaling={false}>
            {pin.count}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: size.touch, height: size.touch },
  disc: { borderRadius: size.touch, borderWidth: PIN_RIM, borderColor: colors.surface },
  dot: { width: PIN_DOT, height: PIN_DOT, borderRadius: PIN_DOT, backgroundColor: colors.surface },
}));
