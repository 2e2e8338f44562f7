import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const NOTICE_TONES = {
  info: { className: 'bg-accentTint', icon: 'information-circle-outline', color: 'accent' },
  warning: { className: 'bg-actionTint', icon: 'alert-circle-outline', color: 'actionText' },
  danger: { className: 'bg-dangerTint', icon: 'warning-outline', color: 'danger' },
} as const;

interface Props extends PropsWithChildren {
  message: string;
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconGlyph;
}

/** A tinted message box. `children` hold its actions. Warnings and errors are announced. */
export function Notice({ message, tone = 'info', icon, children }: Props): ReactElement {
  const style = NOTICE_TONES[tone];
  const isAnnounced = tone !== 'info';
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View className={mergeClasses('gap-3 rounded-card border border-border p-3', style.className)}>
      <View className="flex-row gap-2">
        <Icon name={icon ?? style.icon} color={style.color} />
        <Text role={isAnnounced ? 'alert' : undefined} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
