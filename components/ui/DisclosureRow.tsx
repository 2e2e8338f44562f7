import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { DisclosureButton } from './DisclosureButton';
import type { RowContentProps } from './RowContent';

export interface DisclosureProps extends PropsWithChildren<RowContentProps> {
  isInitiallyExpanded?: boolean;
}

/** A row that shows and hides `children`, inside the caller's card. */
export function DisclosureRow({
  isInitiallyExpanded = false,
  children,
  ...content
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <>
      <DisclosureButton {...content} isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && children}
    </>
  );
}
