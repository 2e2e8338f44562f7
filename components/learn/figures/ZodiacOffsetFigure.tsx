import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { SignStrip, type SignSegment } from './SignStrip';

// A schematic in whole degrees. Both strips cover the same 90°, from the start of sidereal Pisces.
const STRIP_DEGREES = 90;
const OFFSET_DEGREES = 24;
const SUN_DEGREES = 17;

const TROPICAL_SEGMENTS: SignSegment[] = [
  { signId: 'pisces', length: 30 - OFFSET_DEGREES },
  { signId: 'aries', length: 30 },
  { signId: 'taurus', length: 30 },
  { signId: 'gemini', length: OFFSET_DEGREES },
];

const SIDEREAL_SEGMENTS: SignSegment[] = [
  { signId: 'pisces', length: 30 },
  { signId: 'aries', length: 30 },
  { signId: 'taurus', length: 30 },
];

export function ZodiacOffsetFigure(): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <Card accessible role="img" aria-label={t('figures.zodiacs.description')} className="gap-1">
      <Text variant="eyebrow">{t('figures.zodiacs.tropical')}</Text>
      <View>
        <SignStrip segments={TROPICAL_SEGMENTS} highlightedSignIds={['aries']} />
        <View className="flex-row items-center">
          <View style={{ width: `${(SUN_DEGREES / STRIP_DEGREES) * 100}%` }} />
          <View className="-ml-3 items-center">
            <View className="h-4 w-[2px] bg-actionText" />
            <BodyGlyph body="sun" color="actionText" />
            <View className="h-4 w-[2px] bg-actionText" />
          </View>
          <Text variant="label" className="flex-1 pl-2 pt-[2px] text-actionText">
            {t('figures.zodiacs.sun')}
          </Text>
        </View>
        <SignStrip segments={SIDEREAL_SEGMENTS} highlightedSignIds={['pisces']} />
      </View>
      <Text variant="eyebrow" className="pt-1">
        {t('figures.zodiacs.sidereal')}
      </Text>
    </Card>
  );
}
