import type { ReactElement, ReactNode } from 'react';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { MethodCaption } from '@/components/chart/MethodCaption';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { CalculationOptions } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { TermId } from '@/lib/features/glossary/term-ids';

import { RuleNote } from './RuleNote';

interface Props {
  title: string;
  rule?: string;
  terms: TermId[];
  /** The options that the technique fixes for itself, which the method caption then names. */
  optionOverrides?: Partial<CalculationOptions>;
  children: (profileChart: ProfileChart) => ReactNode;
}

/** A screen that applies one classical technique to the active profile's chart. */
export function ChartStudyScreen({
  title,
  rule,
  terms,
  optionOverrides,
  children,
}: Props): ReactElement {
  return (
    <DetailFrame title={title}>
      <Screen width="page">
        <ActiveChartContent>
          {(profileChart) => (
            <>
              <Text variant="label" className="-mb-1 text-muted">
                {profileChart.profile.name}
              </Text>
              {children(profileChart)}
              {rule !== undefined && <RuleNote rule={rule} />}
              <MethodCaption
                options={{ ...profileChart.chartWindow.options, ...optionOverrides }}
              />
            </>
          )}
        </ActiveChartContent>
        <GlossaryLinks terms={terms} />
      </Screen>
    </DetailFrame>
  );
}
