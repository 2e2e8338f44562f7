import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyKey } from '@/components/diagram/BodyKey';
import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { Button } from '@/components/ui/Button';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { isExactWindow, type Body } from '@/lib/domain/astrology';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { ChartSummary } from './ChartSummary';
import { ExplorerLink } from './ExplorerLink';
import { HouseFactsSheet } from './facts/HouseFactsSheet';
import { PointFactsSheet } from './facts/PointFactsSheet';
import { MethodCaption } from './MethodCaption';

type SheetSubject = { house: number } | { body: Body };

export function DiagramTab({ profileChart }: { profileChart: ProfileChart }): ReactElement | null {
  const { t } = useTranslation('chart');
  const chartStyle = useSettings((settings) => settings.chartStyle);
  const diagram = buildNatalDiagram(profileChart.chartWindow);
  const [subject, setSubject] = useState<SheetSubject | null>(null);
  // The selection outlives the sheet, which covers the diagram and the aspects drawn on it.
  const [selectedBody, setSelectedBody] = useState<Body | null>(null);
  if (!diagram) return null;

  function selectBody(body: Body): void {
    setSelectedBody(body);
    setSubject({ body });
  }
  function closeSheet(): void {
    setSubject(null);
  }

  return (
    <>
      <TwoColumns
        start={
          <ChartDiagram
            {...diagram}
            title={t('diagram.title')}
            legend="marks"
            selectedBody={selectedBody}
            onPressHouse={(house) => setSubject({ house })}
            onPressBody={selectBody}
            onClearSelection={() => setSelectedBody(null)}
          />
        }
        end={
          <DeferredMount>
            <ChartSummary profileChart={profileChart} />
            <BodyKey selectedBody={selectedBody} onPress={selectBody} />
            {!isExactWindow(profileChart.chartWindow) && (
              <ExplorerLink chartWindow={profileChart.chartWindow} />
            )}
            <MethodCaption options={profileChart.chartWindow.options} />
            <GlossaryLinks terms={[`${chartStyle}-indian`, 'ascendant', 'nakshatra']} />
          </DeferredMount>
        }
      />
      {subject && 'house' in subject && (
        <HouseFactsSheet profileChart={profileChart} house={subject.house} onClose={closeSheet} />
      )}
      {subject && 'body' in subject && (
        <PointFactsSheet
          profileChart={profileChart}
          point={subject.body}
          onClose={closeSheet}
          footer={
            <Button
              variant="secondary"
              icon="eye-outline"
              label={t('facts.showAspects')}
              onPress={closeSheet}
            />
          }
        />
      )}
    </>
  );
}
