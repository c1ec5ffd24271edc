import type { Order } from '@lab/core/api/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewStyle } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { makeStyles, radius, size, space } from '../../../ui/theme';
import { useDeskWidth } from '../desk-width';
import { usePatientAge } from '../order/use-patient-age';

interface LineProps extends Record<'name' | 'value' | 'flag' | 'range' | 'previous', ReactNode> {
  table: boolean;
  more?: ReactNode;
  /** Stands out until the operator has dealt with it. */
  alert?: boolean;
  heading?: boolean;
  /** Beneath the cells. */
  children?: ReactNode;
}

/** One analyte: a line of a table where there is room, and stacked on a phone. */
export function SheetLine(props: LineProps): ReactNode {
  const { table, name, value, flag, range, previous, more, children } = props;
  const styles = useStyles();
  return (
    <View
      style={[
        styles.line,
        table && styles.roomy,
        props.alert && styles.alert,
        props.heading && styles.first,
      ]}
    >
      {table ? (
        <Row gap="lg">
          <View style={styles.name}>{name}</View>
          <View style={styles.value}>{value}</View>
          <View style={styles.flag}>{flag}</View>
          <View style={styles.range}>{range}</View>
          <View style={styles.previous}>{previous}</View>
          <View style={styles.more}>{more}</View>
        </Row>
      ) : (
        <>
          <Row align="flex-start">
            <Column grow>{name}</Column>
            <View style={styles.corner}>{more}</View>
          </Row>
          <Row wrap>
            <View style={styles.reading}>{value}</View>
            {flag}
          </Row>
          <Row wrap align="flex-start" justify="flex-end" gap="md">
            <View style={styles.bar}>{range}</View>
            <View style={styles.earlier}>{previous}</View>
          </Row>
        </>
      )}
      {children}
    </View>
  );
}

export function PanelHeading({ title, table }: { title: string; table: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.line, table && styles.roomy]}>
      <Text role="heading" aria-level={4} variant="secondary" color="accent" strong>
        {title}
      </Text>
    </View>
  );
}

interface CardProps {
  order: Order;
  /** With no field inside, the card itself takes the focus, so that a keyboard can scroll it. */
  readOnly?: boolean;
  children: ReactNode;
}

export function SheetCard({ order, readOnly, children }: CardProps): ReactNode {
  const { t } = useTranslation('operator');
  const styles = useStyles();
  const { table } = useDeskWidth();
  const whose = { sex: t(`patient.shortSex.${order.patient.sex}`), age: usePatientAge(order) };
  const title = (column: 'name' | 'value' | 'flag' | 'range' | 'previous'): ReactNode => (
    <Text variant="label" color="muted" align={column === 'previous' ? 'right' : undefined}>
      {t(`columns.${column}`, whose)}
    </Text>
  );
  return (
    <View tabIndex={readOnly ? 0 : undefined} style={styles.card}>
      {table && (
        <SheetLine
          table
          heading
          name={title('name')}
          value={title('value')}
          flag={title('flag')}
          range={title('range')}
          previous={title('previous')}
        />
      )}
      <View style={[styles.lines, !table && styles.underEdge]}>{children}</View>
    </View>
  );
}

const inBrowser = (css: object): ViewStyle => (Platform.OS === 'web' ? css : {});

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  // Hides the first line's rule.
  underEdge: { marginTop: -1 },
  // Otherwise a browser lays out and paints every line of a long sheet at each keystroke.
  lines: inBrowser({ display: 'block' }),
  line: {
    ...inBrowser({ contentVisibility: 'auto', containIntrinsicBlockSize: `auto ${size.touch}px` }),
    gap: space.sm,
    padding: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  roomy: { paddingHorizontal: space.xl, paddingVertical: space.lg, gap: space.md },
  first: { borderTopWidth: 0, paddingVertical: space.md },
  alert: { backgroundColor: colors.noticeTint },
  name: { width: 220, flexGrow: 1, flexShrink: 1 },
  value: { width: 204, minWidth: 188, flexShrink: 1 },
  flag: { width: 124 },
  range: { width: 144, flexShrink: 1 },
  previous: { width: 108, minWidth: 84, flexShrink: 1, marginLeft: -space.sm },
  more: { width: size.touch, marginLeft: -space.md, marginRight: -20 },
  corner: { margin: -space.sm },
  reading: { flexGrow: 1, flexShrink: 1 },
  bar: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  earlier: { maxWidth: '100%' },
}));
