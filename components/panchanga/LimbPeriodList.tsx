import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { LIMBS, listLimbPeriods } from '@/lib/domain/astrology';
import { getLimbName, LIMB_TERMS } from '@/lib/features/panchanga/limb-names';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** Every tithi, nakshatra, yoga and karana of the day, each with its end time. */
export function LimbPeriodList({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  return (
    <RowGroup>
      {LIMBS.map((limb) => (
        <View key={limb} className="px-4 pb-3">
          <GlossaryTerm term={LIMB_TERMS[limb]} label={t(`limbs.${limb}`)} variant="eyebrow" />
          <View role="list" className="gap-1.5">
            {listLimbPeriods(almanac, limb).map(({ index, to }) => (
              <View
                key={index}
                accessible
                role="listitem"
                className="flex-row flex-wrap justify-between gap-x-3"
              >
                <Text variant="label">{getLimbName(limb, index, locale)}</Text>
                <Text variant="muted">{t('until', { time: almanac.formatTime(to) })}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
