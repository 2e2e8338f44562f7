import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SharePictureButton } from '@/components/picture/SharePictureButton';
import { UnconfirmedOffsetNotice } from '@/components/profiles/UnconfirmedOffsetNotice';
import { ExportPdfButton } from '@/components/report/ExportPdfButton';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartPicture } from './ChartPicture';

const MAX_NAME_LENGTH_BESIDE_ACTIONS = 20;

export function BirthChartTitle({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const { profile, clock } = profileChart;
  const isNameFullWidth = isLargeText || profile.name.length > MAX_NAME_LENGTH_BESIDE_ACTIONS;
  const actions = (
    <View className="max-w-full flex-row items-center">
      <SharePictureButton
        subject={locale.t('picture:chart.subject')}
        headline={profile.name}
        profiles={[profile]}
      >
        <ChartPicture profileChart={profileChart} />
      </SharePictureButton>
      <ExportPdfButton profileChart={profileChart} />
    </View>
  );
  return (
    <View>
      <ScreenTitle title={profile.name}>{!isNameFullWidth && actions}</ScreenTitle>
      <View className={isLargeText ? 'items-start' : 'flex-row items-center justify-between gap-2'}>
        <Text variant="muted" className="shrink">
          {formatBirthLine(profile, locale)}
        </Text>
        {isNameFullWidth && actions}
      </View>
      {clock.isOffsetUnconfirmed && (
        <View className="mt-2">
          <UnconfirmedOffsetNotice profileId={profile.id} offsetSeconds={clock.offset.seconds} />
        </View>
      )}
    </View>
  );
}
