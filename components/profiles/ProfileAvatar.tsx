import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { splitClusters } from '@/lib/domain/script/devanagari';

export function ProfileAvatar({ name }: { name: string | undefined }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-[36px] w-[36px] items-center justify-center rounded-full bg-accent"
    >
      {name ? (
        <Text
          allowFontScaling={false}
          className="pt-[3px] font-strong text-[16px] leading-[21px] text-onAccent"
        >
          {splitClusters(name)[0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" size={18} color="onAccent" />
      )}
    </View>
  );
}
