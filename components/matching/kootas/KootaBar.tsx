import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { KOOTA_MAX_POINTS } from '@/lib/domain/astrology/classical/kootas';
import type { ResolvedKoota } from '@/lib/domain/astrology/classical/resolve-match';
import { formatKootaScore } from '@/lib/features/matching/match-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExceptionLines } from '../ExceptionLines';

/** Fixed widths align the bars of all eight rows. */
const NAME_WIDTH = 88;
const SCORE_WIDTH = 80;

export function KootaBar({ koota }: { koota: ResolvedKoota }): ReactElement {
  const locale = useLocale();
  const fontScale = useFontScale();
  const { id, points, exceptions } = koota;
  const getFillStyle = (value: number): ViewStyle => ({
    width: `${(100 * value) / KOOTA_MAX_POINTS[id]}%`,
  });
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" style={{ width: NAME_WIDTH * fontScale }} className="max-w-full">
          {locale.t(`matching:kootas.${id}.name`)}
        </Text>
        <View className="h-[8px] min-w-[40px] flex-1 overflow-hidden rounded-full bg-border">
          <View
            className="absolute h-full bg-accent opacity-40"
            style={getFillStyle(Math.max(...points))}
          />
          <View className="absolute h-full bg-accent" style={getFillStyle(points[0])} />
        </View>
        <Text style={{ width: SCORE_WIDTH * fontScale }} className="ml-auto max-w-full text-right">
          {formatKootaScore(koota, locale)}
        </Text>
      </View>
      <ExceptionLines exceptions={exceptions} />
    </View>
  );
}
