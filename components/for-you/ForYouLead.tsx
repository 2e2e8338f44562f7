import type { ReactElement } from 'react';

import type { ProfileChart } from '@/lib/features/chart/types';
import { describeLead } from '@/lib/features/for-you/change-text';
import { usePersonalContext } from '@/lib/features/for-you/use-personal-context';
import { useToday } from '@/lib/features/for-you/use-today';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { LeadButton } from './LeadButton';

interface Props {
  profileChart: ProfileChart;
  onPress: () => void;
}

/** Shows the section's name until the search ends, so that it never delays today's reading. */
export function ForYouLead({ profileChart, onPress }: Props): ReactElement {
  const locale = useLocale();
  const { today, noon } = useToday();
  const { data: context } = usePersonalContext(profileChart, { from: noon, to: noon });
  const text = context && describeLead(context, profileChart, today, locale);
  const label = text ? locale.t('forYou:lead', { text }) : locale.t('horoscope:periods.for-you');
  return <LeadButton label={label} onPress={onPress} />;
}
