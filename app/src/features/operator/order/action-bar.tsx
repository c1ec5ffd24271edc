import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../ui/layout';
import { useDeskWidth } from '../desk-width';

/** A footer's buttons, with a note beside them where there is room and above them elsewhere. */
export function ActionBar({
  note,
  children,
}: {
  note?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { table } = useDeskWidth();
  return (
    <Column gap={table ? 'md' : 'sm'} style={table && styles.beside}>
      {!!note && <Column grow={table}>{note}</Column>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
