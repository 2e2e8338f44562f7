import type { ReactElement } from 'react';

import { SectionDisclosure } from '@/components/chart/section/SectionDisclosure';
import type { Body } from '@/lib/domain/astrology';
import { createConditionSection } from '@/lib/features/analysis/condition/condition-section';
import type { ProfileChart } from '@/lib/features/chart/types';

interface Props {
  profileChart: ProfileChart;
  body: Body;
}

export function PlanetCondition({ profileChart, body }: Props): ReactElement {
  const section = createConditionSection(body);
  return <SectionDisclosure icon="school-outline" section={section} profileChart={profileChart} />;
}
