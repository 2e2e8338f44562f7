import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonDisc } from '@/components/glyphs/MoonDisc';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import { useLocale } from '@/lib/platform/settings/use-locale';

const DEGREES_PER_TITHI = 12;

interface Props extends PropsWithChildren {
  almanac: PlaceAlmanac;
  /** Null unless the almanac is today's. */
  now: Date | null;
}

export function AlmanacSummary({ almanac, now, children }: Props): ReactElement {
  const { t } = useTranslation('panchanga');
  const isLargeText = useIsLargeText();
  const locale = useLocale();
  const { sunrise, sunset, rahuKaal, formatTime } = almanac;
  const [tithi] = almanac.tithis;
  const startKind = almanac.polar ? 'polar' : 'sunrise';
  const tithiStatus = now && tithi.end <= now ? 'ended' : 'until';
  const times = [
    { label: t('sunrise'), value: sunrise && formatTime(sunrise) },
    { label: t('sunset'), value: sunset && formatTime(sunset) },
    {
      label: t('rahuKaal'),
      value:
        rahuKaal && formatTextRange(formatTime(rahuKaal.start), formatTime(rahuKaal.end), locale),
    },
  ];
  return (
    <GradientCard>
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="label" className="text-onHeroAccent">
            {getLimbName('vara', almanac.vara, locale)}
          </Text>
          <Text variant="heading" className="text-title text-onHero">
            {getLimbName('tithi', tithi.index, locale)}
          </Text>
          <Text className="text-onHero">
            {t(`headlineTithi.${startKind}.${tithiStatus}`, {
              start: formatTime(almanac.start),
              time: formatTime(tithi.end),
            })}
          </Text>
        </View>
        {!isLargeText && (
          <MoonDisc elongation={(tithi.index + 0.5) * DEGREES_PER_TITHI} size={64} />
        )}
      </View>
      {children}
      <View className="-my-1 h-px bg-onHero opacity-20" />
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        {times.map(({ label, value }) => (
          <View key={label} accessible className="max-w-full">
            <Text variant="caption" className="text-onHeroAccent">
              {label}
            </Text>
            <Text variant="subheading" className="text-onHero">
              {value ?? t('none')}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}
