import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';

import { CandidatesButton } from '../CandidatesButton';
import { ElementValue } from '../facts/ElementValue';
import { UncertaintyMark } from '../UncertaintyMark';
import { StackedCell } from './StackedCell';

interface Props {
  profileChart: ProfileChart;
  row: DetailsRow;
  textClassName: string;
}

/** A nakshatra above its pada. Their "?" marks share one target, so the row keeps its height. */
export function NakshatraCell({ profileChart, row, textClassName }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const padaText = (
    <Text variant="caption">{t('details.padaNumber', { pada: row.pada.value })}</Text>
  );
  if (row.nakshatraPada.certain) {
    return (
      <StackedCell caption={padaText}>
        <ElementValue
          profileChart={profileChart}
          row={row}
          element="nakshatra"
          className={textClassName}
        />
      </StackedCell>
    );
  }

  const subject = t(row.nakshatra.certain ? 'subjects.pada' : 'subjects.nakshatra', {
    name: row.name,
  });
  const nakshatraText = (
    <Text className={`shrink ${textClassName} leading-5`}>{row.nakshatra.value}</Text>
  );
  return (
    <CandidatesButton
      profileChart={profileChart}
      subject={subject}
      uncertain={row.nakshatraPada}
      className="pb-1"
      label={t('uncertainty.chipWithValue', { subject, value: row.nakshatraPada.value })}
    >
      {row.nakshatra.certain ? nakshatraText : <UncertaintyMark>{nakshatraText}</UncertaintyMark>}
      <UncertaintyMark>{padaText}</UncertaintyMark>
    </CandidatesButton>
  );
}
