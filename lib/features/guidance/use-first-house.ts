import { useState } from 'react';

import { listPossibleValues, type Uncertain } from '@/lib/domain/astrology';
import { selectBirthSign, useBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listHouseOrigins, type HouseOrigin } from '@/lib/features/transits/transit-houses';

interface FirstHouseSelection {
  origin: HouseOrigin;
  /** Its `value` is the selected candidate. */
  sign: Uncertain<number>;
  selectSign: (sign: number) => void;
}

/**
 * The sign from which a topic's houses are counted. A Moon sign is the profile's remembered choice.
 * An ascendant is not stored, because the diagrams always draw that of the stated birth time.
 */
export function useFirstHouse(profileChart: ProfileChart): FirstHouseSelection {
  const [origin] = listHouseOrigins(profileChart.chartWindow);
  const sign = useBirthSign(profileChart, origin);
  const [selectedAscendant, setSelectedAscendant] = useState(sign.value);
  if (origin === 'moon') {
    const selectSign = (value: number): void =>
      selectBirthSign(profileChart.profile.id, origin, value);
    return { origin, sign, selectSign };
  }
  const value = listPossibleValues(sign).includes(selectedAscendant)
    ? selectedAscendant
    : sign.value;
  return { origin, sign: { ...sign, value }, selectSign: setSelectedAscendant };
}
