import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { CalendarExportSheet } from './export/CalendarExportSheet';

export function CalendarShortcuts({ year, today }: { year: string; today: string }): ReactElement {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const shortcuts: { icon: IconGlyph; label: string; onPress: () => void }[] = [
    {
      icon: 'people-outline',
      label: t('familyDates:title'),
      onPress: () => openRoute('/family-dates'),
    },
    {
      icon: 'calendar-number-outline',
      label: t('navigation.muhurta'),
      onPress: () => openRoute({ pathname: '/find-a-date', params: { from: '/calendar' } }),
    },
    {
      icon: 'share-outline',
      label: t('calendarExport:open'),
      onPress: () => setIsExportOpen(true),
    },
  ];
  return (
    <>
      <View className={mergeClasses('gap-2', !isLargeText && 'flex-row')}>
        {shortcuts.map(({ icon, label, onPress }) => (
          <Pressable
            key={icon}
            role="button"
            aria-label={label}
            onPress={onPress}
            className={mergeClasses(
              'items-center gap-0.5 rounded-card border border-border bg-card px-1 pb-1.5 pt-2 active:opacity-60',
              !isLargeText && 'flex-1',
            )}
          >
            <Icon name={icon} />
            <Text variant="caption" className="text-center font-strong text-foreground">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      {isExportOpen && (
        <CalendarExportSheet year={year} today={today} onClose={() => setIsExportOpen(false)} />
      )}
    </>
  );
}
