import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TimePartOption } from '@/lib/features/reminders/reminder-time';
import { usePalette } from '@/lib/platform/theme/use-palette';

interface Props {
  label: string;
  options: TimePartOption[];
  value: number;
  onChange: (value: number) => void;
}

/** The platform's picker: a wheel on iOS and a drop-down on Android. */
export function TimePartPicker({ label, options, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View className="min-h-target justify-center rounded-control border border-line">
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={onChange}
          dropdownIconColor={palette.muted}
          style={{ color: palette.foreground }}
          itemStyle={{ color: palette.foreground }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </View>
  );
}
