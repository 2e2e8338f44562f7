import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { DisclosureButton } from './DisclosureButton';
import type { RowContentProps } from './RowContent';

interface Props extends PropsWithChildren<RowContentProps> {
  isInitiallyExpanded?: boolean;
}

export function Disclosure({
  isInitiallyExpanded = false,
  children,
  ...content
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card className="gap-0 p-0">
      <DisclosureButton {...content} isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && <View className="gap-3 border-t border-border p-4">{children}</View>}
    </Card>
  );
}
