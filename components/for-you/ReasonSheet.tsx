import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MethodCaption } from '@/components/chart/MethodCaption';
import { FactList } from '@/components/chart/section/FigureText';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getMiddleInstant } from '@/lib/domain/astrology';
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { containsInstant } from '@/lib/domain/time/time-span';
import { useBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listFactorDateLines } from '@/lib/features/for-you/factor-dates';
import { getFactorTitle } from '@/lib/features/for-you/factor-names';
import {
  describeReason,
  listReasonFacts,
  listReasonTerms,
} from '@/lib/features/for-you/factor-reason';
import { useToday } from '@/lib/features/for-you/use-today';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useLocale } from '@/lib/platform/settings/use-locale';

export interface ReasonProps {
  factor: PersonalFactor;
  profileChart: ProfileChart;
}

interface SourceLink {
  name: 'dasha' | 'sadeSati' | 'eclipses' | 'transits';
  href: Href;
}

/** The screen that shows the calculation behind `factor`. */
function getSourceLink(factor: PersonalFactor, now: Date): SourceLink {
  if (factor.kind === 'period') return { name: 'dasha', href: '/?tab=dasha' };
  if (factor.kind === 'eclipse') {
    return {
      name: 'eclipses',
      href: `/calendar?tab=eclipses&date=${getDeviceDate(factor.eclipse.peak)}`,
    };
  }
  const date = getDeviceDate(
    containsInstant(factor, now) ? now : getMiddleInstant(factor.from, factor.to),
  );
  return factor.kind === 'sade-sati'
    ? { name: 'sadeSati', href: `/transits?tab=sade-sati&date=${date}` }
    : { name: 'transits', href: `/transits?tab=planets&date=${date}` };
}

export function ReasonSheet({
  factor,
  profileChart,
  onClose,
}: ReasonProps & { onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { noon: now } = useToday();
  const moonSign = useBirthSign(profileChart, 'moon');
  // The linked screens show the active profile, which a saved passage may not be about.
  const isActiveProfile = useActiveProfile().data?.id === profileChart.profile.id;
  const link = getSourceLink(factor, now);

  function openSource(): void {
    onClose();
    openRoute(link.href);
  }

  return (
    <Sheet title={locale.t('forYou:reason.title')} onClose={onClose}>
      <View>
        <Text variant="subheading">{getFactorTitle(factor, locale)}</Text>
        <Text variant="muted">{listFactorDateLines(factor, profileChart, locale).join('\n')}</Text>
      </View>
      <Text>{describeReason(factor, locale)}</Text>
      <FactList
        profileChart={profileChart}
        facts={listReasonFacts(factor, { profileChart, moonSign, now }, locale)}
      />
      {isActiveProfile && (
        <Button
          variant="secondary"
          label={locale.t(`forYou:reason.links.${link.name}`)}
          onPress={openSource}
        />
      )}
      <GlossaryLinks terms={listReasonTerms(factor)} />
      <MethodCaption options={profileChart.chartWindow.options} />
    </Sheet>
  );
}
