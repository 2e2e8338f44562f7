import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useFontScale } from '@/components/ui/use-font-scale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { CORNER_RADII, FONT_FAMILIES, FONT_SIZES, SPACING } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { MonthPicker, type MonthInputProps } from './MonthPicker';

/** On Android and the web the picker is a drop-down, framed like a text input. */
export function MonthInput({ value, onChange, isInvalid }: MonthInputProps): ReactElement {
  const { t } = useTranslation('pickers');
  const fontScale = useFontScale();
  const palette = usePalette();
  return (
    <View
      className={mergeClasses(
        'min-h-target justify-center rounded-control border bg-card',
        // A browser's list is white by default, which hides the dark theme's white text.
        'web:[&_option]:bg-card',
        isInvalid ? 'border-danger' : 'border-line',
      )}
    >
      <MonthPicker
        prompt={t('date.month')}
        selectedValue={value}
        onValueChange={onChange}
        dropdownIconColor={palette.muted}
        style={[
          styles.picker,
          { color: palette.foreground },
          Platform.OS === 'web' && { fontSize: FONT_SIZES.prose * fontScale },
        ]}
      />
    </View>
  );
}

// The negative margins keep the frame as high as the text inputs beside it.
const styles = StyleSheet.create({
  picker: Platform.select({
    web: {
      minHeight: SPACING.target,
      marginVertical: -1,
      marginRight: 6,
      paddingLeft: 8,
      borderWidth: 0,
      borderRadius: CORNER_RADII.control,
      backgroundColor: 'transparent',
      fontFamily: FONT_FAMILIES.regular,
    },
    default: { marginVertical: -6 },
  }),
});
