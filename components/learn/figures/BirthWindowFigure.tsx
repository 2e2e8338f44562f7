import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { SignStrip, type SignSegment } from './SignStrip';

// A schematic morning on which each sign takes exactly two hours to rise. Lengths are in minutes.
const BOUNDARY_TIMES = ['08:00', '10:00'];
const STRIP_MINUTES = 360;
const WINDOW_MINUTES = 60;

const RISING_SEGMENTS: SignSegment[] = [
  { signId: 'gemini', length: 120 },
  { signId: 'cancer', length: 120 },
  { signId: 'leo', length: 120 },
];

const BIRTH_WINDOWS = [
  { id: 'certain', startMinute: 30, signIds: ['gemini'] },
  { id: 'uncertain', startMinute: 200, signIds: ['cancer', 'leo'] },
] as const;

export function BirthWindowFigure(): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <Card accessible role="img" aria-label={t('figures.birthTime.description')} className="gap-4">
      <Text variant="eyebrow">{t('figures.birthTime.title')}</Text>
      {BIRTH_WINDOWS.map(({ id, startMinute, signIds }) => (
        <View key={id} className="gap-1">
          <Text variant="label">{t(`figures.birthTime.${id}.birth`)}</Text>
          <View className="w-2/3 flex-row self-center">
            {BOUNDARY_TIMES.map((label) => (
              <Text key={label} variant="caption" className="flex-1 text-center">
                {label}
              </Text>
            ))}
          </View>
          <SignStrip segments={RISING_SEGMENTS} highlightedSignIds={signIds} />
          <View
            className="h-2 rounded-full bg-action"
            style={{
              left: `${(startMinute / STRIP_MINUTES) * 100}%`,
              width: `${(WINDOW_MINUTES / STRIP_MINUTES) * 100}%`,
            }}
          />
          <Text variant="muted">{t(`figures.birthTime.${id}.result`)}</Text>
        </View>
      ))}
    </Card>
  );
}
