import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { Text } from './Text';

const BADGE_TONES = {
  neutral: { background: 'bg-fill', text: 'text-muted' },
  accent: { background: 'bg-accentTint', text: 'text-accent' },
  action: { background: 'bg-actionTint', text: 'text-actionText' },
  onHero: { background: 'bg-onHeroAccent', text: 'text-onAction' },
  danger: { background: 'bg-dangerTint', text: 'text-danger' },
};

interface Props {
  label: string;
  tone?: keyof typeof BADGE_TONES;
  className?: string;
}

export function Badge({ label, tone = 'neutral', className }: Props): ReactElement {
  const { background, text } = BADGE_TONES[tone];
  return (
    <View
      className={mergeClasses(
        'max-w-full rounded-sheet px-2.5 pb-[2px] pt-[4px]',
        background,
        className,
      )}
    >
      <Text variant="caption" className={mergeClasses('font-strong', text)}>
        {label}
      </Text>
    </View>
  );
}
