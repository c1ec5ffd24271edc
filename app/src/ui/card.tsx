import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  gap?: keyof typeof space;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ gap = 'sm', style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const Box = rest.onPress ? Touchable : View;
  return <Box {...rest} style={[styles.card, { gap: space[gap] }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a hairline between them. */
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.rows, styles.first, styles.last]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a long list that looks like a `RowsCard`. */
export function CardSlice(props: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.rows, props.first && styles.first, props.last && styles.last]}>
      {!props.first && <Divider />}
      {props.children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: space.lg },
  rows: { backgroundColor: colors.surface, paddingHorizontal: space.lg },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
