import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InterpretationsTab } from '@/components/interpretations/InterpretationsTab';
import { useSection } from '@/components/navigation/use-section';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { listChartTabs } from '@/lib/features/chart/chart-tabs';
import type { ProfileChart } from '@/lib/features/chart/types';

import { DashaPeriodsTab } from './dasha/DashaPeriodsTab';
import { DetailsTab } from './details/DetailsTab';
import { DiagramTab } from './DiagramTab';

export function BirthChartTabs({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  const tabs = listChartTabs(profileChart);
  const [activeTab, setActiveTab] = useSection('chartSection', tabs);
  return (
    <>
      <ChipGroup
        role="tab"
        label={t('tabs.label')}
        options={tabs.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'diagram' && <DiagramTab profileChart={profileChart} />}
      {activeTab === 'details' && <DetailsTab profileChart={profileChart} />}
      {activeTab === 'interpretations' && <InterpretationsTab profileChart={profileChart} />}
      {activeTab === 'dasha' && <DashaPeriodsTab profileChart={profileChart} />}
    </>
  );
}
