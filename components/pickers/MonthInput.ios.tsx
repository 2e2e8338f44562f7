import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listMonthOptions } from '@/lib/features/pickers/month-options';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { MonthPicker, type MonthInputProps } from './MonthPicker';

/** On iOS the picker is a wheel, so the field opens it in a sheet. */
export function MonthInput({ value, onChange, isInvalid }: MonthInputProps): ReactElement {
  const { t } = useTranslation(['pickers', 'common']);
  const locale = useLocale();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const monthName = listMonthOptions(locale).find((option) => option.value === value)?.label;
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('date.month')}
        aria-valuetext={monthName}
        onPress={openSheet}
        className={mergeClasses(
          'min-h-target flex-row items-center gap-1 rounded-control border bg-card px-3 py-2 active:opacity-70',
          isInvalid ? 'border-danger' : 'border-line',
        )}
      >
        <Text variant="prose" className="flex-1">
          {monthName}
        </Text>
        <Icon name="chevron-down-outline" size={16} color="muted" />
      </Pressable>
      {isOpen && (
        <Sheet
          title={t('date.month')}
          isScrollable={false}
          onClose={closeSheet}
          footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
        >
          <MonthPicker
            selectedValue={value}
            onValueChange={onChange}
            itemStyle={{ color: palette.foreground }}
          />
        </Sheet>
      )}
    </>
  );
}
