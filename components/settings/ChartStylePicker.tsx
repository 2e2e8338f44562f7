import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CHART_STYLE_CHOICES } from '@/lib/platform/settings/settings';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { usePalette } from '@/lib/platform/theme/use-palette';

const THUMBNAIL_PATHS = {
  north: 'M0 0H48V48H0Z M0 0L48 48 M48 0L0 48 M24 0L48 24L24 48L0 24Z',
  south: 'M0 0H48V48H0Z M12 0V48 M36 0V48 M0 12H48 M0 36H48 M24 0V12 M24 36V48 M0 24H12 M36 24H48',
};

export function ChartStylePicker(): ReactElement {
  const { t } = useTranslation('settings');
  const palette = usePalette();
  const selectedStyle = useSettings((settings) => settings.chartStyle);
  return (
    <View
      role="radiogroup"
      aria-label={t('appearance.chartStyle.label')}
      className="flex-row gap-2 py-1"
    >
      {CHART_STYLE_CHOICES.map((chartStyle) => {
        const isSelected = chartStyle === selectedStyle;
        return (
          <ChoicePressable
            key={chartStyle}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateSettings({ chartStyle })}
            className={mergeClasses(
              'flex-1 items-center gap-2 rounded-control border px-2 pb-2 pt-3 active:opacity-70',
              isSelected ? 'border-accent bg-accentTint' : 'border-border bg-card',
            )}
          >
            <Svg aria-hidden width={50} height={50} viewBox="-1 -1 50 50">
              <Path
                d={THUMBNAIL_PATHS[chartStyle]}
                fill="none"
                stroke={isSelected ? palette.accent : palette.line}
                strokeWidth={1.25}
                strokeLinejoin="round"
              />
            </Svg>
            <Text variant="label" className="text-center">
              {t(`appearance.chartStyle.${chartStyle}`)}
            </Text>
            {isSelected && (
              <View className="absolute right-1.5 top-1.5">
                <Icon name="checkmark-circle" size={18} />
              </View>
            )}
          </ChoicePressable>
        );
      })}
    </View>
  );
}
