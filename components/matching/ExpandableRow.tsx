import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** A compact row of a card. `children` are mounted only while it is expanded. */
export function ExpandableRow({
  summary,
  children,
}: PropsWithChildren<{ summary: ReactNode }>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-target flex-row items-center gap-2 py-1 pl-4 pr-3 active:opacity-60"
      >
        <View className="flex-1">{summary}</View>
        <Icon
          name={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          size={16}
          color="muted"
        />
      </Pressable>
      {isExpanded && <View className="gap-3 px-4 pb-3">{children}</View>}
    </View>
  );
}
