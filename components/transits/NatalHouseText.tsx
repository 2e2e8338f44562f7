import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UncertainText } from '@/components/chart/UncertainText';
import type { TextVariant } from '@/components/ui/Text';
import { mapUncertain, type Body } from '@/lib/domain/astrology';
import { useBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import {
  describeTransitHouse,
  resolveTransitHouse,
  type HouseOrigin,
} from '@/lib/features/transits/transit-houses';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  profileChart: ProfileChart;
  body: Body;
  sign: number;
  origin: HouseOrigin;
  variant: TextVariant;
  className?: string;
  /** For a list that names the origin once. The 44-point target of a "?" does not stretch its row. */
  isCompact?: boolean;
}

/** The natal house of a transit, with a "?" when the sign of `origin` is uncertain. */
export function NatalHouseText({ body, sign, origin, isCompact, ...props }: Props): ReactElement {
  const locale = useLocale();
  const { t, names } = locale;
  const house = resolveTransitHouse(sign, useBirthSign(props.profileChart, origin));
  const describeHouse = (value: number): string =>
    isCompact
      ? t('transits:houses.compactLabel', { position: names.getOrdinal(value) })
      : describeTransitHouse(value, origin, locale);
  const text = (
    <UncertainText
      {...props}
      subject={t(`transits:houses.${origin}.subject`, { body: names.getBodyName(body) })}
      uncertain={mapUncertain(house, describeHouse)}
    />
  );
  if (!isCompact) return text;
  return <View className={mergeClasses('max-w-full', !house.certain && '-my-3')}>{text}</View>;
}
