import type { ReactNode } from 'react';
import { Column, Row } from '../../../ui/layout';
import { useDeskWidth } from '../desk-width';

/** A footer's buttons, with a note beside them where there is room and above them elsewhere. */
export function ActionBar({
  note,
  children,
}: {
  note?: ReactNode;
  children: ReactNode;
}): ReactNode {
  if (!useDeskWidth().table) {
    return (
      <Column gap="sm">
        {note}
        {children}
      </Column>
    );
  }
  return (
    <Row gap="md">
      <Column grow>{note}</Column>
      {children}
    </Row>
  );
}
