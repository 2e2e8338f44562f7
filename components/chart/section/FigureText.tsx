import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text, type TextVariant } from '@/components/ui/Text';
import type { Fact, Figure, Working } from '@/lib/features/chart/sections/chart-section';
import { getFigureCandidates, getFigureText } from '@/lib/features/chart/sections/figures';
import type { ProfileChart } from '@/lib/features/chart/types';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { UncertaintyChip } from '../UncertaintyChip';
import { WorkingButton } from './WorkingButton';

export const FIGURE_FONT_CLASSES = {
  mono: 'font-mono',
  strong: 'font-strong',
  devanagari: 'font-strong text-prose',
};

interface ChartProps {
  profileChart: ProfileChart;
}

export interface FigureTextProps extends ChartProps {
  figure: Figure;
  variant?: TextVariant;
  className?: string;
}

export function isFigurePressable(figure: Figure): boolean {
  return Boolean(figure.getWorking ?? getFigureCandidates(figure) ?? figure.term);
}

/** The value for the stated birth time, which opens its working, candidates or definition. */
export function FigureText({
  profileChart,
  figure,
  variant,
  className,
}: FigureTextProps): ReactElement {
  const { subject, term, font, getWorking } = figure;
  const value = getFigureText(figure);
  const candidates = getFigureCandidates(figure);
  const classes = mergeClasses('shrink', className, font && FIGURE_FONT_CLASSES[font]);
  const text = (
    <Text variant={variant} className={classes}>
      {value}
    </Text>
  );

  if (getWorking) {
    const working = <WorkingFacts profileChart={profileChart} getWorking={getWorking} />;
    return (
      <WorkingButton profileChart={profileChart} figure={figure} working={working}>
        {text}
      </WorkingButton>
    );
  }
  if (candidates) {
    return (
      <UncertaintyChip profileChart={profileChart} subject={subject} uncertain={candidates}>
        {text}
      </UncertaintyChip>
    );
  }
  // The padding matches the buttons', so that first lines align whether or not the text wraps.
  return term ? (
    <GlossaryTerm
      term={term}
      label={value}
      variant={variant}
      className={mergeClasses('py-3', classes)}
    />
  ) : (
    text
  );
}

export function WorkingFacts({
  profileChart,
  getWorking,
}: ChartProps & { getWorking: () => Working }): ReactElement {
  const { facts, rule } = getWorking();
  return (
    <>
      <FactList profileChart={profileChart} facts={facts} />
      {rule !== undefined && <RuleNote rule={rule} />}
    </>
  );
}

/** Shares this module with `FigureText`, because a working makes the two mutually recursive. */
export function FactList({ profileChart, facts }: ChartProps & { facts: Fact[] }): ReactElement {
  return (
    <View className="self-stretch">
      {facts.map(({ label, term, figure }) => (
        <View
          key={label}
          className={mergeClasses(
            'min-h-target justify-center',
            !term && !isFigurePressable(figure) && 'py-1.5',
          )}
        >
          <LabeledValue
            label={term ? <GlossaryTerm term={term} label={label} variant="muted" /> : label}
            value={<FigureText profileChart={profileChart} figure={figure} />}
          />
        </View>
      ))}
    </View>
  );
}
