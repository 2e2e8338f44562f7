import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSection } from '@/components/navigation/use-section';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import {
  getPlacementTheme,
  getSubjectId,
  resolveMahadashaSubjects,
  resolveNatalSubjects,
  THEMES,
} from '@/lib/domain/readings/interpretations';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Passages } from '@/lib/features/interpretations/passages';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';

import { PlacementCards } from './PlacementCards';

interface Props {
  profileChart: ProfileChart;
  passages: Passages;
}

/** The cards of one theme at a time, in two columns from the `md` breakpoint. */
export function ThemedCards({ profileChart, passages }: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const now = useDeviceNoon();
  const [activeTheme, setActiveTheme] = useSection('interpretationsSection', THEMES, 'theme');
  const { chartWindow, dashas } = profileChart;
  const placements = [
    ...resolveMahadashaSubjects(chartWindow, dashas, now),
    ...resolveNatalSubjects(chartWindow),
  ].filter((placement) => getPlacementTheme(placement) === activeTheme);

  return (
    <View className="gap-2">
      <ChipGroup
        role="tab"
        label={t('themesLabel')}
        options={THEMES.map((theme) => ({ value: theme, label: t(`themes.${theme}.title`) }))}
        value={activeTheme}
        onChange={setActiveTheme}
      />
      <Text variant="heading">{t(`themes.${activeTheme}.summary`)}</Text>
      <View className="gap-3 md:flex-row md:flex-wrap">
        {placements.map((placement) => (
          <PlacementCards
            key={getSubjectId(placement.value)}
            profileChart={profileChart}
            placement={placement}
            passages={passages}
          />
        ))}
      </View>
    </View>
  );
}
