import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/horoscope/GradientCard';
import { Text } from '@/components/ui/Text';

export function FeaturedPrompt({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <GradientCard>
      <View aria-live="polite" className="min-h-36 justify-center gap-2">
        <Text variant="eyebrow" className="text-center text-onHeroAccent">
          {label}
        </Text>
        <Text className="text-center font-strong text-title text-onHero">{text}</Text>
      </View>
    </GradientCard>
  );
}
