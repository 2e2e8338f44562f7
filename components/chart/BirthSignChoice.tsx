import type { ReactElement } from 'react';

import {
  selectBirthSign,
  useBirthSign,
  type Luminary,
} from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';

import { SignCandidateChips } from './SignCandidateChips';

interface Props {
  profileChart: ProfileChart;
  luminary: Luminary;
}

/** The remembered choice between a profile's possible signs. Renders nothing for a certain sign. */
export function BirthSignChoice({ profileChart, luminary }: Props): ReactElement {
  return (
    <SignCandidateChips
      profileChart={profileChart}
      point={luminary}
      sign={useBirthSign(profileChart, luminary)}
      onChange={(sign) => selectBirthSign(profileChart.profile.id, luminary, sign)}
    />
  );
}
