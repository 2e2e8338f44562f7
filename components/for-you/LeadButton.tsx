import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  onPress: () => void;
}

/** One tinted line of news that opens its detail. */
export function LeadButton({ label, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-target flex-row items-center gap-1 rounded-card border border-border bg-actionTint py-1 pl-3 pr-2 active:opacity-70"
    >
      <Text className="flex-1 pt-[2px]">{label}</Text>
      <Icon name="chevron-forward-outline" size={16} color="actionText" />
    </Pressable>
  );
}
