import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertaintyMark } from '@/components/chart/UncertaintyMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { BirthProfile } from '@/lib/contract/records';
import { mapUncertain, type Uncertain } from '@/lib/domain/astrology';
import { useMoonPlacement } from '@/lib/features/chart/use-moon-placement';
import { useLocale } from '@/lib/platform/settings/use-locale';

function PlacementName({ name }: { name: Uncertain<string> }): ReactElement {
  const text = <Text variant="muted">{name.value}</Text>;
  return name.certain ? text : <UncertaintyMark>{text}</UncertaintyMark>;
}

/** The Moon's sign and nakshatra, each with a "?" if the birth window allows another. */
export function MoonLine({ profile }: { profile: BirthProfile }): ReactElement {
  const { t } = useTranslation('profiles');
  const { names } = useLocale();
  const { data: moon } = useMoonPlacement(profile);
  // A blank line keeps the row's height constant while the placement is computed.
  if (!moon) return <Text variant="muted"> </Text>;

  const sign = mapUncertain(moon.sign, names.getSignName);
  const nakshatra = mapUncertain(moon.nakshatra, names.getNakshatraName);
  const describeName = ({ value, certain }: Uncertain<string>): string =>
    certain ? value : t('list.uncertain', { value });
  return (
    <View
      role="img"
      aria-label={t('list.moon', { sign: describeName(sign), nakshatra: describeName(nakshatra) })}
      className="flex-row flex-wrap items-center gap-x-1"
    >
      <Icon name="moon-outline" size={13} color="muted" />
      <PlacementName name={sign} />
      <Text variant="muted">·</Text>
      <PlacementName name={nakshatra} />
    </View>
  );
}
