import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({
  message,
  id,
}: {
  message: string | undefined;
  id?: string;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text id={id} role="alert" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}
