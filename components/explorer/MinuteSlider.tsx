import type { KeyboardEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { SharedValueSlider } from './SharedValueSlider';

const THUMB_DIAMETER = 20;
const PAGE_STEP_MINUTES = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** From the slider's edge to the thumb's centre at an end. Android's SeekBar has fixed padding. */
export const SLIDER_TRACK_INSET = Platform.select({ android: 16, default: THUMB_DIAMETER / 2 });

interface Props {
  minute: number;
  lastMinute: number;
  thumbMinute: SharedValue<number>;
  /** What a screen reader speaks in place of `minute`. */
  valueText: string;
  onChange: (minute: number) => void;
}

/** The wrapper is the accessible control: the library's slider takes no keys and speaks a number. */
export function MinuteSlider({
  minute,
  lastMinute,
  thumbMinute,
  valueText,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('explorer');
  const palette = usePalette();

  function shiftMinute(step: number): void {
    onChange(Math.min(Math.max(minute + step, 0), lastMinute));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    shiftMinute(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const stepsByKey: Partial<Record<string, number>> = {
      ArrowLeft: -1,
      ArrowDown: -1,
      ArrowRight: 1,
      ArrowUp: 1,
      PageDown: -PAGE_STEP_MINUTES,
      PageUp: PAGE_STEP_MINUTES,
      Home: -lastMinute,
      End: lastMinute,
    };
    const step = stepsByKey[event.key];
    if (step === undefined) return;
    event.preventDefault();
    shiftMinute(step);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      aria-label={t('controls.slider')}
      aria-valuetext={valueText}
      {...Platform.select<object>({
        web: {
          tabIndex: 0,
          onKeyDown: handleKeyDown,
          'aria-valuemin': 0,
          'aria-valuemax': lastMinute,
          'aria-valuenow': minute,
        },
      })}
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
