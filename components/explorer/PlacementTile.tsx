import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import type { Body } from '@/lib/domain/astrology';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const MIN_TILE_WIDTH = 88;
/** Fits a two-line nakshatra, so that the slider below does not move during a drag. */
const MIN_TILE_HEIGHT = 92;

interface Props {
  body: Body;
  sign: number;
  nakshatra: number;
  isHighlighted: boolean;
}

export function PlacementTile({ body, sign, nakshatra, isHighlighted }: Props): ReactElement {
  const { names } = useLocale();
  const fontScale = useFontScale();
  return (
    <Card
      accessible
      role="listitem"
      className={mergeClasses(
        'grow basis-[30%] items-center justify-center gap-0 px-1 py-1.5',
        isHighlighted && 'border-action bg-actionTint',
      )}
      style={{ minWidth: MIN_TILE_WIDTH * fontScale, minHeight: MIN_TILE_HEIGHT * fontScale }}
    >
      <View className="flex-row items-center gap-1 pb-0.5">
        <BodyGlyph body={body} size={18} />
        <Text variant="caption" className="pt-[2px]">
          {names.getBodyName(body)}
        </Text>
      </View>
      <Text variant="label">{names.getSignName(sign)}</Text>
      <Text variant="caption" className="text-center">
        {names.getNakshatraName(nakshatra)}
      </Text>
    </Card>
  );
}
