import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { SharedValueSlider } from './SharedValueSlider';

const THUMB_DIAMETER = 20;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** From the slider's edge to the thumb's centre at an end. Android's SeekBar has fixed padding. */
export const SLIDER_TRACK_INSET = Platform.select({ android: 16, default: THUMB_DIAMETER / 2 });

export interface MinuteSliderProps {
  minute: number;
  lastMinute: number;
  /** Receives the minute under the thumb. */
  thumbMinute: SharedValue<number>;
  /** What a screen reader speaks in place of `minute`. */
  valueText: string;
  onChange: (minute: number) => void;
}

/** The wrapper is the accessible control: the library's slider speaks only a number. */
export function MinuteSlider({
  minute,
  lastMinute,
  thumbMinute,
  valueText,
  onChange,
}: MinuteSliderProps): ReactElement {
  const { t } = useTranslation('explorer');
  const palette = usePalette();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(Math.min(Math.max(minute + step, 0), lastMinute));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      aria-label={t('controls.slider')}
      aria-valuetext={valueText}
    >
      <View aria-hidden>
        <SharedValueSlider
          tapToSeek
          value={minute}
          thumbValue={thumbMinute}
          maximumValue={lastMinute}
          step={1}
          onValueChange={onChange}
          thumbSize={THUMB_DIAMETER}
          thumbTintColor={palette.action}
          minimumTrackTintColor={palette.line}
          maximumTrackTintColor={palette.line}
          style={{ height: SPACING.target }}
        />
      </View>
    </View>
  );
}
