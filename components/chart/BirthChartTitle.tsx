import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExportPdfButton } from '@/components/report/ExportPdfButton';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { formatBirthLine } from '@/lib/chart/birth-line';
import type { ProfileChart } from '@/lib/chart/types';

export function BirthChartTitle({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { profile } = profileChart;
  return (
    <View>
      <ScreenTitle title={profile.name}>
        <ExportPdfButton profileChart={profileChart} />
      </ScreenTitle>
      <Text variant="muted">{formatBirthLine(profile)}</Text>
    </View>
  );
}
