import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAND_TONES, type Band } from '@/components/timeline/BandTrack';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

/** Centres the swatch on the label's first line, at a font scale of 1. */
const SWATCH_BOX_HEIGHT = 18;

interface Props {
  /** The colour of the row's band on the timeline above it. */
  tone?: Band['tone'];
  label: string;
  note?: string;
  time: string;
  isRunning?: boolean;
}

/** One item of a `role="list"` of named times. */
export function TimeRow({ tone, label, note, time, isRunning = false }: Props): ReactElement {
  const { t } = useTranslation('panchanga');
  const fontScale = useFontScale();
  return (
    <View accessible role="listitem" className="flex-row gap-2">
      {tone && (
        <View className="justify-center" style={{ height: SWATCH_BOX_HEIGHT * fontScale }}>
          <View
            className={mergeClasses('h-2.5 w-2.5 rounded-[3px]', BAND_TONES[tone].background)}
          />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label">{label}</Text>
          {isRunning && (
            <Text variant="caption" className="font-strong text-actionText">
              {t('running')}
            </Text>
          )}
          <Text variant="muted" className="ml-auto">
            {time}
          </Text>
        </View>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
    </View>
  );
}
