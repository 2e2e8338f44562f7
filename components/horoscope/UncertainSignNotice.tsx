import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { listPossibleValues, mapUncertain, type Uncertain } from '@/lib/astrology';
import { describeCandidates } from '@/lib/chart/birth-clock';
import type { ProfileChart } from '@/lib/chart/types';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

interface Props {
  profileChart: ProfileChart;
  profileSign: Uncertain<number>;
  sign: number;
  onChange: (sign: number) => void;
}

export function UncertainSignNotice({
  profileChart,
  profileSign,
  sign,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const { getSignName } = useAstrologyNames();
  const candidates = describeCandidates(profileChart, mapUncertain(profileSign, getSignName));
  return (
    <Notice icon="help-circle-outline" message={t('uncertainSign', { candidates })}>
      <ChipGroup
        label={t('possibleSigns')}
        options={listPossibleValues(profileSign).map((value) => ({
          value,
          label: getSignName(value),
        }))}
        value={sign}
        onChange={onChange}
      />
    </Notice>
  );
}
