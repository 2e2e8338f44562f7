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
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import { useBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listFactorDateLines } from '@/lib/features/for-you/factor-dates';
import { getFactorTitle } from '@/lib/features/for-you/factor-names';
import {
  describeReason,
  listReasonFacts,
  listReasonTerms,
} from '@/lib/features/for-you/factor-reason';
import { getSourceLink } from '@/lib/features/for-you/source-link';
import { useToday } from '@/lib/features/for-you/use-today';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useLocale } from '@/lib/platform/settings/use-locale';

export interface ReasonProps {
  factor: PersonalFactor;
  profileChart: ProfileChart;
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

  function openSource(href: Href): void {
    onClose();
    openRoute(href);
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
      {isActiveProfile && link && (
        <Button
          variant="secondary"
          label={locale.t(`forYou:reason.links.${link.name}`)}
          onPress={() => openSource(link.href)}
        />
      )}
      <GlossaryLinks terms={listReasonTerms(factor)} />
      <MethodCaption options={profileChart.chartWindow.options} />
    </Sheet>
  );
}
