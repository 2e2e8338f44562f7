import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BirthSignChoice } from '@/components/chart/BirthSignChoice';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { useSection } from '@/components/navigation/use-section';
import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useActiveChart } from '@/lib/features/chart/use-profile-chart';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';

import { DatedScreen } from './DatedScreen';
import { PlanetsTab } from './planets/PlanetsTab';
import { SadeSatiTab } from './sade-sati/SadeSatiTab';
import { UpcomingTab } from './upcoming/UpcomingTab';

const TRANSIT_TABS = ['planets', 'upcoming', 'sade-sati'] as const;

const TAB_TERMS: Record<(typeof TRANSIT_TABS)[number], TermId[]> = {
  planets: ['transit', 'natal-house', 'moon-sign', 'retrograde', 'ayanamsa', 'lunar-nodes'],
  upcoming: ['ingress', 'station', 'retrograde', 'natal-house'],
  'sade-sati': ['sade-sati', 'saturn', 'moon-sign', 'retrograde'],
};

export function TransitsScreen(): ReactElement {
  const { t } = useTranslation('transits');
  const today = useDeviceDate();
  const chartQuery = useActiveChart();
  const [activeTab, setActiveTab] = useSection('transitsSection', TRANSIT_TABS);

  function renderTab(date: string, profileChart: ProfileChart | null): ReactElement {
    if (activeTab === 'planets') return <PlanetsTab date={date} profileChart={profileChart} />;
    if (activeTab === 'upcoming') return <UpcomingTab date={date} profileChart={profileChart} />;
    if (!profileChart) return <FirstProfilePrompt />;
    return <SadeSatiTab date={date} profileChart={profileChart} />;
  }

  return (
    <DatedScreen
      today={today}
      width="page"
      title={<ScreenTitle title={t('title')} subtitle={chartQuery.data?.profile.name} />}
      tabs={
        <>
          <ChipGroup
            role="tab"
            label={t('tabs.label')}
            options={TRANSIT_TABS.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
            value={activeTab}
            onChange={setActiveTab}
          />
          {chartQuery.data && <BirthSignChoice profileChart={chartQuery.data} luminary="moon" />}
        </>
      }
      footer={<GlossaryLinks terms={TAB_TERMS[activeTab]} />}
    >
      {(date) => (
        <QueryContent query={chartQuery} skeletonHeight={360}>
          {(profileChart) => renderTab(date, profileChart)}
        </QueryContent>
      )}
    </DatedScreen>
  );
}
