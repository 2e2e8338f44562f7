import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { GradientCard } from '@/components/ui/GradientCard';
import { MAX_LABEL_FONT_SCALE, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Practices } from '@/lib/features/guidance/guidance-content';
import { MANTRA_BEAD_COUNTS } from '@/lib/platform/settings/choices';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { BeadRing } from './BeadRing';

export function MantraPractice({ mantra }: { mantra: Practices['mantra'] }): ReactElement {
  const { t } = useTranslation('guidance', { keyPrefix: 'mantra' });
  const isLargeText = useIsLargeText();
  const [total, setTotal] = useChoice('mantraBeadCount');
  const [tapCount, setTapCount] = useState(0);
  const count = Math.min(tapCount, total);
  const isComplete = count === total;
  useAnnouncement(isComplete ? t('complete') : undefined);
  return (
    <>
      <GradientCard>
        <View className="gap-1">
          <Text className="text-center font-strong text-title text-onHeroAccent">
            {mantra.devanagari}
          </Text>
          <Text variant="subheading" className="text-center text-onHero">
            {mantra.caption}
          </Text>
          <Text className="text-center text-onHero">{mantra.translation}</Text>
        </View>
      </GradientCard>
      <Card className="items-center gap-2">
        <Pressable
          role="button"
          onPress={() => setTapCount(Math.min(count + 1, total))}
          className="h-[248px] w-[248px] items-center justify-center rounded-full bg-card px-[28px] active:bg-accentTint"
        >
          <BeadRing beadCount={total} filledCount={count} />
          <Text
            variant="display"
            className={mergeClasses('select-none text-center', isLargeText && 'text-prose')}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t('progress', { count, total })}
          </Text>
          <Text variant="muted" aria-live="polite" className="select-none text-center">
            {t(isComplete ? 'complete' : 'hint')}
          </Text>
        </Pressable>
        <ChipGroup
          label={t('target')}
          options={MANTRA_BEAD_COUNTS.map((value) => ({ value, label: String(value) }))}
          value={total}
          onChange={setTotal}
        />
        <Button
          variant="plain"
          icon="refresh-outline"
          label={t('startAgain')}
          disabled={count === 0}
          onPress={() => setTapCount(0)}
        />
      </Card>
    </>
  );
}
