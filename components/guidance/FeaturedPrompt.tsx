import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

export function FeaturedPrompt({ label, text }: { label: string; text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <GradientCard>
      <View role="status" className="min-h-36 justify-center gap-2">
        <Text variant="eyebrow" className="text-center text-onHeroAccent">
          {label}
        </Text>
        <Text className="text-center font-strong text-title text-onHero">{text}</Text>
      </View>
    </GradientCard>
  );
}
