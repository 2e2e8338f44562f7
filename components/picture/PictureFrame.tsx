import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaravaliMark } from '@/components/branding/TaravaliMark';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { FontScalingContext } from '@/components/ui/font-scaling-context';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';

/** `children` are the picture's body. They must hold no birth date, time or place. */
export interface PictureContent extends PropsWithChildren {
  /** What the picture shows, in a few words. It also names the file and the button. */
  subject: string;
  headline: string;
  isEditorial?: boolean;
}

interface Props extends PictureContent {
  birthLines: string[];
  ref: Ref<View>;
}

/** The captured view. It is opaque and square, because messaging apps turn transparency black. */
export function PictureFrame({
  subject,
  headline,
  isEditorial,
  birthLines,
  ref,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FontScalingContext value={false}>
      <View ref={ref} testID="picture" collapsable={false} className="pointer-events-none bg-card">
        <GradientCard className="rounded-none border-0" contentClassName="gap-0.5 pb-3">
          <Text variant="eyebrow" className="text-onHeroAccent">
            {subject}
          </Text>
          <Text className="font-strong text-title text-onHero">{headline}</Text>
          {birthLines.map((line, index) => (
            <Text key={index} className="text-onHero">
              {line}
            </Text>
          ))}
        </GradientCard>
        <View className="gap-3 p-4">{children}</View>
        <View className="flex-row flex-wrap items-center gap-2 border-t border-border bg-page px-4 py-2.5">
          <TaravaliMark size={24} />
          <Text variant="label" className="grow pt-[2px]">
            {t('app.name')}
          </Text>
          {isEditorial && <SourceBadge source="editorial" />}
        </View>
      </View>
    </FontScalingContext>
  );
}
