import type { ReactElement } from 'react';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { MethodCaption } from '@/components/chart/MethodCaption';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeHiddenDasha } from '@/lib/features/chart/dasha-text';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { LazyLifeTimeline } from './LazyLifeTimeline';

const SCREEN_TERMS: TermId[] = ['sade-sati', 'planetary-return', 'nodal-reversal'];

export function LifeTimelineScreen(): ReactElement {
  const locale = useLocale();
  return (
    <DetailFrame title={locale.t('forYou:timeline.title')}>
      <Screen width="page">
        <ActiveChartContent>
          {(profileChart) => (
            <>
              <LazyLifeTimeline
                key={profileChart.profile.id}
                title={profileChart.profile.name}
                profileChart={profileChart}
              />
              {!profileChart.dashas && (
                <Text variant="caption">{describeHiddenDasha(profileChart, locale)}</Text>
              )}
              <MethodCaption options={profileChart.chartWindow.options} />
            </>
          )}
        </ActiveChartContent>
        <GlossaryLinks terms={SCREEN_TERMS} />
      </Screen>
    </DetailFrame>
  );
}
