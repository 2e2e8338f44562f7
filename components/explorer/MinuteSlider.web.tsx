import { useLayoutEffect, type ReactElement } from 'react';

import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import type { MinuteSliderProps } from './MinuteSlider';

/** Half of the thumb's width. */
export const SLIDER_TRACK_INSET = 10;

const RANGE_INPUT_CLASSES = mergeClasses(
  'z-10 h-target w-full web:cursor-pointer web:appearance-none',
  'web:[background:linear-gradient(var(--line),var(--line))_center/100%_4px_no-repeat]',
  'web:[&::-webkit-slider-thumb]:size-[20px] web:[&::-webkit-slider-thumb]:appearance-none',
  'web:[&::-webkit-slider-thumb]:rounded-full web:[&::-webkit-slider-thumb]:bg-action',
  'web:[&::-moz-range-thumb]:size-[20px] web:[&::-moz-range-thumb]:border-0',
  'web:[&::-moz-range-thumb]:rounded-full web:[&::-moz-range-thumb]:bg-action',
);

/** The browser's own slider, which handles the pointer, the keyboard and screen readers. */
export function MinuteSlider({
  minute,
  lastMinute,
  thumbMinute,
  valueText,
  onChange,
}: MinuteSliderProps): ReactElement {
  const { t } = useLocale();
  useLayoutEffect(() => thumbMinute.set(minute), [thumbMinute, minute]);
  return (
    <input
      type="range"
      aria-label={t('explorer:controls.slider')}
      aria-valuetext={valueText}
      max={lastMinute}
      value={minute}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      className={RANGE_INPUT_CLASSES}
    />
  );
}
