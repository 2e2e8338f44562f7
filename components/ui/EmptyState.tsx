import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 rounded-card border border-dashed border-line px-4 py-8">
      <View className="h-[56px] w-[56px] items-center justify-center rounded-full bg-accentTint">
        <Icon name={icon} size={26} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text variant="muted" className="w-full max-w-[420px] text-center">
        {message}
      </Text>
      {action && <Button className="mt-1 max-w-full" {...action} />}
    </View>
  );
}
