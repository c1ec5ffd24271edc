import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { makeStyles, radius, size } from './theme';

export function Logo(): ReactNode {
  return (
    <View style={useStyles().logo}>
      <Icon icon={FlaskConical} color="onAccent" size={26} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  logo: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
}));
