import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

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
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={ROW_CLASSES}
      >
        <RowContent {...content} />
        <Icon
          name={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          size={16}
          color="muted"
        />
      </Pressable>
      {isExpanded && <View className="gap-3 border-t border-border p-4">{children}</View>}
    </Card>
  );
}
