import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CalculationNote } from '@/components/analysis/CalculationNote';
import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import type { ChartSection, SectionBlock } from '@/lib/features/chart/sections/chart-section';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DashaTimelineView } from '../dasha/DashaTimelineView';
import { FactList } from './FigureText';
import { SectionBars } from './SectionBars';
import { SectionTable, type SectionTableOptions } from './SectionTable';

function BlockView({
  block,
  ...options
}: SectionTableOptions & { block: SectionBlock }): ReactElement {
  const { profileChart } = options;
  switch (block.kind) {
    case 'table':
      return <SectionTable {...options} table={block} />;
    case 'bars':
      return <SectionBars profileChart={profileChart} bars={block.bars} />;
    case 'diagram':
      return <ChartDiagram {...block.content} title={block.title} legend="marks" />;
    case 'dashas':
      return <DashaTimelineView profileChart={profileChart} timeline={block.timeline} />;
    case 'facts':
      return <FactList profileChart={profileChart} facts={block.facts} />;
    case 'notice':
      if (block.facts.length === 0) return <Notice message={block.text} />;
      return (
        <Notice icon="time-outline" message={block.text}>
          <View className="-my-2 pl-7">
            <FactList profileChart={profileChart} facts={block.facts} />
          </View>
        </Notice>
      );
    case 'caption':
      return <Text variant="caption">{block.text}</Text>;
    case 'rule': {
      const chartOptions = profileChart.chartWindow.options;
      const ayanamsa = block.ayanamsa ?? chartOptions.ayanamsa;
      return <CalculationNote rule={block.text} options={{ ...chartOptions, ayanamsa }} />;
    }
    case 'missingBirthTime':
      return <MissingBirthTimeNotice profileId={profileChart.profile.id} message={block.text} />;
  }
}

function BlockList({
  blocks,
  ...options
}: SectionTableOptions & { blocks: SectionBlock[] }): ReactNode {
  // On wide screens a leading diagram takes one column, and the other blocks take the second.
  const hasTwoColumns = blocks[0]?.kind === 'diagram';
  const isHalfWidth = hasTwoColumns || options.isHalfWidth;
  const views = blocks.map((block, index) => (
    <BlockView key={index} {...options} isHalfWidth={isHalfWidth} block={block} />
  ));
  return hasTwoColumns ? <TwoColumns start={views[0]} end={views.slice(1)} /> : views;
}

interface Props extends SectionTableOptions {
  /** Recomputed when its identity changes. */
  section: ChartSection;
}

/** Computes a section when mounted, and draws its blocks. The caller draws the title. */
export function ChartSectionView({ section, profileChart, ...options }: Props): ReactElement {
  const locale = useLocale();
  const blocks = section.buildBlocks(profileChart, locale);
  return <BlockList {...options} profileChart={profileChart} blocks={blocks} />;
}
