import { Children, useState, type PropsWithChildren, type ReactElement } from 'react';

import { RevealButton } from './RevealButton';
import { RowGroup } from './RowGroup';

/** Bounds the render that one press causes. */
const ROWS_PER_PRESS = 25;

interface Props extends PropsWithChildren {
  title?: string;
  initialRowCount: number;
  moreLabel: string;
}

/** A `RowGroup` that shows its first rows, and a button for more. */
export function FoldedRowGroup({
  title,
  initialRowCount,
  moreLabel,
  children,
}: Props): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const rows = Children.toArray(children);

  return (
    <>
      <RowGroup title={title}>{rows.slice(0, rowCount)}</RowGroup>
      {rowCount < rows.length && (
        <RevealButton label={moreLabel} onPress={() => setRowCount(rowCount + ROWS_PER_PRESS)} />
      )}
    </>
  );
}
