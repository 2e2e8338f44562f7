import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Figure } from '@/lib/features/chart/sections/chart-section';
import { getFigureCandidates, getFigureText } from '@/lib/features/chart/sections/figures';
import type { ProfileChart } from '@/lib/features/chart/types';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { CandidateList } from '../CandidateList';
import { UncertaintyMark } from '../UncertaintyMark';
import { ValueButton } from '../ValueButton';
import { FIGURE_FONT_CLASSES, FigureText, isFigurePressable } from './FigureText';

interface CaptionProps {
  profileChart: ProfileChart;
  caption: Figure | null;
}

interface FigureProps {
  figure: Figure;
  textClassName: string;
}

export function CaptionedCell({
  profileChart,
  caption,
  children,
}: PropsWithChildren<CaptionProps>): ReactElement {
  return (
    <View className="max-w-full pr-0.5">
      {children}
      {caption && (
        // A plain caption overlaps the padding of the target above it; a pressable one must not.
        <View className={isFigurePressable(caption) ? undefined : 'pointer-events-none -mt-3 pb-2'}>
          <FigureText
            profileChart={profileChart}
            figure={caption}
            variant="caption"
            className={caption.font === 'strong' ? 'text-accent' : undefined}
          />
        </View>
      )}
    </View>
  );
}

export function FigureCell({
  profileChart,
  figure,
  caption,
  textClassName,
}: CaptionProps & FigureProps): ReactElement {
  const { t } = useTranslation('chart');
  if (!caption?.qualifiedText || caption.qualifiedText.certain) {
    return (
      <CaptionedCell profileChart={profileChart} caption={caption}>
        <FigureText
          profileChart={profileChart}
          figure={figure}
          className={mergeClasses(textClassName, !isFigurePressable(figure) && 'py-3')}
        />
      </CaptionedCell>
    );
  }

  // `qualifiedText` covers both lines, so they share one target and the row keeps its height.
  const isUncertain = getFigureCandidates(figure) !== null;
  const { subject } = isUncertain ? figure : caption;
  const text = <Text className={`shrink ${textClassName} leading-5`}>{getFigureText(figure)}</Text>;
  return (
    <ValueButton
      label={t('uncertainty.chipWithValue', { subject, value: caption.qualifiedText.value })}
      sheetTitle={subject}
      sheetContent={<CandidateList profileChart={profileChart} uncertain={caption.qualifiedText} />}
      className="pb-1 pr-1"
    >
      {isUncertain ? <UncertaintyMark>{text}</UncertaintyMark> : text}
      <UncertaintyMark>
        <Text variant="caption">{getFigureText(caption)}</Text>
      </UncertaintyMark>
    </ValueButton>
  );
}

export function GridCell({ figure, textClassName }: FigureProps): ReactElement {
  const fontClass = figure.font && FIGURE_FONT_CLASSES[figure.font];
  const text = (
    <Text className={mergeClasses(textClassName, fontClass)}>{getFigureText(figure)}</Text>
  );
  return getFigureCandidates(figure) ? <UncertaintyMark isCompact>{text}</UncertaintyMark> : text;
}
