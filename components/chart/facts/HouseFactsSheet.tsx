import type { ReactElement } from 'react';

import { InterpretationLinks } from '@/components/interpretations/InterpretationLinks';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listSubjectsOfHouse } from '@/lib/domain/readings/interpretations';
import type { ProfileChart } from '@/lib/features/chart/types';
import { getHouseId } from '@/lib/features/glossary/term-ids';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { HouseFactLines } from './HouseFactLines';
import { TermIntroduction } from './TermIntroduction';

interface Props {
  profileChart: ProfileChart;
  house: number;
  onClose: () => void;
}

export function HouseFactsSheet({ profileChart, house, onClose }: Props): ReactElement {
  const { names } = useLocale();
  return (
    <Sheet title={names.getHouseName(house)} onClose={onClose}>
      <TermIntroduction term={getHouseId(house)}>
        <Text variant="label" className="pt-[2px] text-accent">
          {house}
        </Text>
      </TermIntroduction>
      <HouseFactLines profileChart={profileChart} house={house} />
      <InterpretationLinks
        profileId={profileChart.profile.id}
        subjects={listSubjectsOfHouse(profileChart.chartWindow, house)}
      />
    </Sheet>
  );
}
