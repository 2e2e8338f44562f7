import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { DayMark, type MarkKind } from './DayMark';

interface Props {
  hasEclipse: boolean;
  hasFamilyDay: boolean;
}

export function GridLegend({ hasEclipse, hasFamilyDay }: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const kinds: MarkKind[] = ['festival', 'fast'];
  if (hasEclipse) kinds.push('eclipse');
  if (hasFamilyDay) kinds.push('family');
  return (
    <View className="gap-1 border-t border-border px-3 py-2.5">
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {kinds.map((kind) => (
          <View key={kind} className="max-w-full flex-row items-center gap-1.5">
            <DayMark kind={kind} />
            <Text variant="caption" className="shrink pt-[2px] text-foreground">
              {t(`grid.legend.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{t('grid.key')}</Text>
    </View>
  );
}
