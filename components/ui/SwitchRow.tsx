import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';

import { usePalette } from '@/lib/platform/theme/use-palette';

import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row items-center pr-4">
      {/* The label only enlarges the touch target; assistive technology operates the Switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        className={`flex-1 ${ROW_CLASSES}`}
      >
        <RowContent {...content} />
      </Pressable>
      <View>
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={content.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: palette.line, true: palette.accent }}
          thumbColor={palette.onHero}
          {...Platform.select({ web: { activeThumbColor: palette.onHero } })}
        />
      </View>
    </View>
  );
}
