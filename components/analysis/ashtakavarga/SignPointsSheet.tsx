import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureText } from '@/components/chart/section/FigureText';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { PLANETS, type Uncertain } from '@/lib/domain/astrology';
import {
  ASHTAKAVARGA_CONTRIBUTORS,
  type AshtakavargaPoints,
} from '@/lib/domain/astrology/classical/ashtakavarga';
import { buildPointsFigure } from '@/lib/features/analysis/ashtakavarga/points-figures';
import { buildPointsWorking } from '@/lib/features/analysis/ashtakavarga/points-working';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

function PointDots({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {ASHTAKAVARGA_CONTRIBUTORS.map((_, index) => (
        <View
          key={index}
          className={mergeClasses(
            'h-[10px] w-[10px] rounded-full border',
            index < count ? 'border-accent bg-accent' : 'border-line',
          )}
        />
      ))}
    </View>
  );
}

interface Props {
  profileChart: ProfileChart;
  points: AshtakavargaPoints<Uncertain<number>>;
  sign: number;
  onClose: () => void;
}

export function SignPointsSheet({ profileChart, points, sign, onClose }: Props): ReactElement {
  const { t } = useTranslation('ashtakavarga');
  const isLargeText = useIsLargeText();
  const locale = useLocale();
  const { getBodyName, getSignName } = locale.names;
  return (
    <Sheet title={t('sheetTitle', { sign: getSignName(sign) })} onClose={onClose}>
      <View>
        {PLANETS.map((planet) => (
          <View key={planet} className="min-h-target flex-row items-center gap-2">
            <BodyGlyph body={planet} size={20} />
            <Text className="flex-1">{getBodyName(planet)}</Text>
            {!isLargeText && <PointDots count={points.byBody[planet][sign].value} />}
            <View className="ml-3 min-w-target">
              <FigureText
                profileChart={profileChart}
                figure={{
                  ...buildPointsFigure(points, planet, sign, locale),
                  getWorking: () =>
                    buildPointsWorking(profileChart.chartWindow, planet, sign, locale),
                }}
                variant="label"
              />
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row items-center justify-between border-t border-border pt-3">
        <Text variant="subheading">{t('table.total')}</Text>
        <View className="ml-3 min-w-target">
          <FigureText
            profileChart={profileChart}
            figure={buildPointsFigure(points, 'total', sign, locale)}
            variant="subheading"
          />
        </View>
      </View>
    </Sheet>
  );
}
