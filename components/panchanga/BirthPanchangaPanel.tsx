import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartFactLine } from '@/components/chart/facts/ChartFactLine';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { mapUncertain } from '@/lib/domain/astrology';
import { resolveBirthPanchanga } from '@/lib/domain/astrology/birth-panchanga';
import type { ProfileChart } from '@/lib/features/chart/types';
import { getLimbName, LIMB_TERMS } from '@/lib/features/panchanga/limb-names';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
}

/** A separate component, so that its searches run only once the panel is expanded. */
function BirthLimbs({ profileChart }: Props): ReactElement {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  const { chartWindow, profile, clock } = profileChart;
  const { limbs, hasSunrise } = useMemo(
    () => resolveBirthPanchanga(chartWindow, profile.birthDate, clock.offset.seconds),
    [chartWindow, profile, clock],
  );
  return (
    <>
      <View>
        {limbs.map(({ limb, index }) => (
          <ChartFactLine
            key={limb}
            profileChart={profileChart}
            label={t(`limbs.${limb}`)}
            labelTerm={LIMB_TERMS[limb]}
            subject={t('birth.subject', { limb: t(`limbs.${limb}`) })}
            uncertain={mapUncertain(index, (value) => getLimbName(limb, value, locale))}
          />
        ))}
      </View>
      <Text variant="caption">{t(hasSunrise ? 'birth.varaRule' : 'birth.noSunrise')}</Text>
    </>
  );
}

export function BirthPanchangaPanel({ profileChart }: Props): ReactElement {
  const { t } = useTranslation('panchanga');
  return (
    <Disclosure icon="sunny-outline" label={t('birth.title')} description={t('birth.description')}>
      <BirthLimbs profileChart={profileChart} />
    </Disclosure>
  );
}
