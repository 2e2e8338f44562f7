import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { ChoicePressable } from './ChoicePressable';
import { TAB_LIST_PROPS, TAB_ROLE } from './tab-roles';
import { Text } from './Text';

/** On a narrower screen, four tabs fit one row only in smaller text. */
const MIN_WIDTH_FOR_FULL_SIZE_TABS = 360;

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** The group's accessible name; it is not displayed. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Use `tab` for chips that switch the content below, and `radio` for chips that set a value. */
  role?: 'radio' | 'tab';
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactElement {
  const isTabList = role === 'tab';
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SIZE_TABS;
  return (
    <View
      {...(isTabList ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      aria-label={label}
      className={mergeClasses('flex-row flex-wrap', isTabList ? 'gap-x-1.5 xs:gap-x-2' : 'gap-x-2')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ChoicePressable
            key={option.value}
            role={isTabList ? TAB_ROLE : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-target min-w-target max-w-full justify-center rounded-full py-1 active:opacity-70 web:outline-offset-0',
              isTabList && 'grow',
            )}
          >
            <View
              className={mergeClasses(
                'rounded-full border pb-[6px] pt-[8px]',
                isTabList ? 'px-1' : 'px-3 xs:px-3.5',
                isSelected ? 'border-accent bg-accent' : 'border-border bg-card',
              )}
            >
              <Text
                variant="label"
                className={mergeClasses(
                  'text-center',
                  isTabList && isNarrow && 'text-caption',
                  isSelected ? 'text-onAccent' : 'text-muted',
                )}
              >
                {option.label}
              </Text>
            </View>
          </ChoicePressable>
        );
      })}
    </View>
  );
}
