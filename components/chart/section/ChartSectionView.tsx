import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ChartSection, SectionBlock } from '@/lib/features/chart/sections/chart-section';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FactList } from './FigureText';
import { SectionTable, type SectionTableOptions } from './SectionTable';

function BlockView({
  block,
  ...options
}: SectionTableOptions & { block: SectionBlock }): ReactElement {
  const { profileChart } = options;
  switch (block.kind) {
    case 'table':
      return <SectionTable {...options} table={block} />;
    case 'facts':
      return <FactList profileChart={profileChart} facts={block.facts} />;
    case 'notice':
      return (
        <Notice icon="time-outline" message={block.text}>
          <View className="-my-2 pl-7">
            <FactList profileChart={profileChart} facts={block.facts} />
          </View>
        </Notice>
      );
    case 'caption':
      return <Text variant="caption">{block.text}</Text>;
    case 'rule':
      return <RuleNote rule={block.text} />;
    case 'missingBirthTime':
      return <MissingBirthTimeNotice profileId={profileChart.profile.id} message={block.text} />;
  }
}

interface Props extends SectionTableOptions {
  /** Recomputed when its identity changes, so memoize a section that a function creates. */
  section: ChartSection;
}

/** Computes a section when mounted, and draws its blocks. The caller draws the title. */
export function ChartSectionView({ section, ...options }: Props): ReactElement[] {
  const locale = useLocale();
  const { profileChart } = options;
  const blocks = useMemo(
    () => section.buildBlocks(profileChart, locale),
    [section, profileChart, locale],
  );
  return blocks.map((block, index) => <BlockView key={index} {...options} block={block} />);
}
