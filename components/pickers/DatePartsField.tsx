import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type ViewStyle } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import type { DateParts } from '@/lib/domain/input/date-input';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import type { FieldBinding } from './field-binding';
import { DIGIT_KEYPAD } from './keypads';
import { MonthInput } from './MonthInput';

const MIN_PART_WIDTHS = { day: 52, month: 144, year: 72 };

interface Props extends FieldBinding {
  label: string;
  value: DateParts;
  onChange: (value: DateParts) => void;
  /** Called by the return key of the day or the year. */
  onSubmit?: () => void;
}

/** Day, named month and year, so that day and month cannot be swapped. */
export function DatePartsField({
  label,
  value,
  onChange,
  onSubmit,
  error,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const fontScale = useFontScale();
  const isInvalid = Boolean(error);
  const inputClasses = mergeClasses(
    'min-h-target w-full rounded-control border bg-card px-3 py-2 font-regular text-[1rem] text-foreground',
    isInvalid ? 'border-danger' : 'border-line',
  );

  // With enlarged text the parts wrap instead of clipping.
  function getPartStyle(part: keyof DateParts): ViewStyle {
    const width = MIN_PART_WIDTHS[part];
    return { flexBasis: width * fontScale, flexGrow: width, flexShrink: 1 };
  }

  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {(['day', 'month', 'year'] as const).map((part) => (
          <View key={part} className="gap-0.5" style={getPartStyle(part)}>
            <Text variant="caption" aria-hidden>
              {t(`date.${part}`)}
            </Text>
            {part === 'month' ? (
              <MonthInput
                value={value.month}
                onChange={(month) => onChange({ ...value, month })}
                isInvalid={isInvalid}
              />
            ) : (
              <TextInput
                {...DIGIT_KEYPAD}
                ref={part === 'day' ? ref : undefined}
                aria-label={t(`date.${part}`)}
                aria-invalid={isInvalid}
                value={value[part]}
                onChangeText={(text) => onChange({ ...value, [part]: text })}
                onSubmitEditing={onSubmit}
                className={inputClasses}
              />
            )}
          </View>
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
