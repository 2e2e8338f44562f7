import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TableRow } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { ValueButton } from '../ValueButton';
import { WorkingFacts } from './FigureText';

const HEADER_CLASSES = 'min-h-target flex-row items-center justify-start gap-1.5 py-3';

interface Props {
  profileChart: ProfileChart;
  row: TableRow;
  textClassName: string;
  hasGlyph: boolean;
  onPress?: () => void;
}

export function RowHeader({
  profileChart,
  row,
  textClassName,
  hasGlyph,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { label, point, sheet, isTotal } = row;
  const isPressable = sheet !== undefined || (onPress !== undefined && !isTotal);
  const content = (
    <>
      {hasGlyph && point && <BodyGlyph body={point} size={20} />}
      <Text
        variant="label"
        className={mergeClasses('shrink', textClassName, isPressable && 'text-accent')}
      >
        {label}
      </Text>
    </>
  );
  if (sheet) {
    return (
      <ValueButton
        label={t('working.open', { value: label, subject: sheet.title })}
        sheetTitle={sheet.title}
        sheetContent={<WorkingFacts profileChart={profileChart} getWorking={sheet.getWorking} />}
        className={HEADER_CLASSES}
      >
        {content}
        <View className="-top-0.5 -ml-1">
          <Icon name="chevron-forward-outline" size={14} />
        </View>
      </ValueButton>
    );
  }
  if (!isPressable) return <View className={HEADER_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${HEADER_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
