import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { MARK_ARTWORK } from '@/lib/platform/theme/mark-svg';
import { CORNER_RADII } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

const MAX_ARTWORK_SIZE = 220;
const ARTWORK_HEIGHT_RATIO = 0.19;

function listRotations(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `rotate(${(360 * index) / count})`);
}

const SIGN_ROTATIONS = listRotations(12);
const NAKSHATRA_ROTATIONS = listRotations(27);

/** The mark inside rings of twelve signs and twenty-seven nakshatras, above the name and tagline. */
export function OnboardingHero(): ReactElement {
  const { t } = useTranslation();
  const { heroStart, heroEnd, onHero, onHeroAccent } = usePalette();
  const size = Math.min(MAX_ARTWORK_SIZE, useWindowDimensions().height * ARTWORK_HEIGHT_RATIO);
  return (
    <LinearGradient
      colors={[heroStart, heroEnd]}
      style={{ flexGrow: 1, justifyContent: 'center', borderRadius: CORNER_RADII.bar }}
    >
      <View className="items-center px-4 py-5">
        <Svg aria-hidden width={size} height={size} viewBox="-80 -80 160 160">
          <G stroke={onHero} strokeOpacity={0.3} strokeWidth={0.7} fill="none">
            <Circle r={56} />
            <Circle r={67} />
            {SIGN_ROTATIONS.map((rotation) => (
              <Line key={rotation} y1={56} y2={67} transform={rotation} />
            ))}
          </G>
          {NAKSHATRA_ROTATIONS.map((rotation) => (
            <Circle key={rotation} cy={-76} r={1.3} fill={onHeroAccent} transform={rotation} />
          ))}
          <G transform="translate(-50 -50)">
            <Path
              d={MARK_ARTWORK.diamond.path}
              fill="none"
              stroke={onHero}
              strokeWidth={1.8}
              strokeLinejoin="round"
            />
            <Path d={MARK_ARTWORK.stars.path} fill={onHeroAccent} />
          </G>
        </Svg>
        <Text variant="display" role="heading" aria-level={1} className="mt-4 text-onHero">
          <Text variant="display" className="text-onHeroAccent">
            {t('app.nameStart')}
          </Text>
          {t('app.nameEnd')}
        </Text>
        <Text variant="prose" className="w-52 max-w-full text-center text-onHero">
          {t('app.tagline')}
        </Text>
      </View>
    </LinearGradient>
  );
}
