import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { DIVISIONS } from '@/lib/domain/astrology';
import { getDivisionLabel } from '@/lib/features/analysis/divisions/division-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DivisionRadioList, type DivisionChoiceProps } from './DivisionRadioList';

export function DivisionPicker({
  chartWindow,
  value,
  onChange,
}: DivisionChoiceProps): ReactElement {
  const { t } = useTranslation('divisions');
  const locale = useLocale();
  const [isListOpen, setIsListOpen] = useState(false);
  const label = getDivisionLabel(value, locale);

  function stepDivision(step: 1 | -1): void {
    onChange(DIVISIONS[(DIVISIONS.indexOf(value) + step + DIVISIONS.length) % DIVISIONS.length]);
  }

  return (
    <>
      <Card className="flex-row items-center gap-0 p-0.5">
        <IconAction
          icon="chevron-back-outline"
          color="accent"
          label={t('previous')}
          onPress={() => stepDivision(-1)}
        />
        <Pressable
          role="button"
          aria-label={t('change', { name: label })}
          onPress={() => setIsListOpen(true)}
          className="min-h-target flex-1 flex-row items-center justify-center gap-1.5 active:opacity-60"
        >
          <Text variant="subheading" className="shrink pt-[2px] text-center">
            {label}
          </Text>
          <Icon name="chevron-down-outline" size={14} />
        </Pressable>
        <IconAction
          icon="chevron-forward-outline"
          color="accent"
          label={t('next')}
          onPress={() => stepDivision(1)}
        />
      </Card>
      <Text variant="muted" className="text-center">
        {t(`charts.${value}.description`)}
      </Text>
      {isListOpen && (
        <Sheet title={t('choose')} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <DivisionRadioList
            chartWindow={chartWindow}
            value={value}
            onChange={(division) => {
              onChange(division);
              setIsListOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
