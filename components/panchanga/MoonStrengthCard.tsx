import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UncertainText } from '@/components/chart/UncertainText';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { resolveBirthSign } from '@/lib/features/chart/selected-birth-sign';
import { useActiveChart } from '@/lib/features/chart/use-profile-chart';
import { listStrengthPeriods } from '@/lib/features/panchanga/moon-strength-text';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

const STRENGTH_KINDS = ['tarabala', 'chandrabala'] as const;

/** The active profile's tarabala and chandrabala. Renders nothing without a profile. */
export function MoonStrengthCard({ almanac }: { almanac: PlaceAlmanac }): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const profileChart = useActiveChart().data;
  const selections = useSettings((settings) => settings.selectedBirthSigns);
  if (!profileChart) return null;

  const birthSign = resolveBirthSign(profileChart, 'moon', selections);
  const periods = listStrengthPeriods(almanac, profileChart.chartWindow, birthSign, locale);

  return (
    <Card className="gap-0">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {t('panchanga:strength.title', { name: profileChart.profile.name })}
      </Text>
      {STRENGTH_KINDS.map((kind) => (
        <View key={kind} className="gap-1">
          <View className="-mb-2 items-start">
            <GlossaryTerm term={kind} variant="muted" />
          </View>
          {periods[kind].map(({ text, end }, index) => (
            <View key={index} className="flex-row flex-wrap items-center gap-x-2">
              <UncertainText
                profileChart={profileChart}
                subject={t(`learn:terms.${kind}`)}
                uncertain={text}
                variant="label"
              />
              <Text variant="muted" className="ml-auto">
                {end < almanac.end
                  ? t('panchanga:until', { time: almanac.formatTime(end) })
                  : t(index === 0 ? 'panchanga:strength.allDay' : 'panchanga:strength.afterwards')}
              </Text>
            </View>
          ))}
        </View>
      ))}
      <Text variant="caption" className="pt-3">
        {t('panchanga:strength.origin')}
      </Text>
    </Card>
  );
}
