import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MAX_SUPPORTED_YEAR } from '@/lib/domain/time/supported-dates';

import { YearSheet } from './YearSheet';

interface Props {
  birthYear: number;
  /** Completed years at the start of the shown year. */
  age: number;
  runningAge: number;
  onChange: (age: number) => void;
}

export function YearPicker({ birthYear, age, runningAge, onChange }: Props): ReactElement {
  const { t } = useTranslation('annual');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const year = birthYear + age;
  const years = t('picker.years', { year, nextYear: year + 1 });
  useAnnouncement(years);
  return (
    <Card className="flex-row items-center gap-0 p-1">
      <IconAction
        icon="chevron-back-outline"
        color="accent"
        label={t('picker.previous')}
        disabled={age === 0}
        onPress={() => onChange(age - 1)}
      />
      <Pressable
        role="button"
        aria-label={t('picker.open', { years })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-target flex-1 items-center justify-center active:opacity-60"
      >
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="label" className="shrink text-center text-prose">
            {years}
          </Text>
          <Icon name="chevron-down-outline" size={14} />
        </View>
        <Text variant="caption" className="text-center">
          {t(age === runningAge ? 'picker.runningAge' : 'picker.age', { age })}
        </Text>
      </Pressable>
      <IconAction
        icon="chevron-forward-outline"
        color="accent"
        label={t('picker.next')}
        disabled={year >= MAX_SUPPORTED_YEAR}
        onPress={() => onChange(age + 1)}
      />
      {isSheetOpen && (
        <YearSheet
          birthYear={birthYear}
          runningYear={birthYear + runningAge}
          onSelect={(selectedYear) => onChange(selectedYear - birthYear)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
