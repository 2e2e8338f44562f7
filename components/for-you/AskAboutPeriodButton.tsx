import type { ReactElement } from 'react';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import type { PeriodFactor } from '@/lib/domain/readings/personal';
import { getFactorTitle, getPeriodLordNames } from '@/lib/features/for-you/factor-names';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** Drafts a chat message with the period's name. Its dates are never included. */
export function AskAboutPeriodButton({ period }: { period: PeriodFactor }): ReactElement {
  const locale = useLocale();
  const { t } = locale;

  function openChat(): void {
    const key = period.isCertain ? 'forYou:ask.draft' : 'forYou:ask.possibleDraft';
    openRoute({ pathname: '/chat', params: { draft: t(key, getPeriodLordNames(period, locale)) } });
  }

  return (
    <Button
      variant="plain"
      icon="chatbubble-outline"
      label={t('interpretations:ask.label')}
      aria-label={t('interpretations:ask.accessibleLabel', {
        title: getFactorTitle(period, locale),
      })}
      onPress={openChat}
    />
  );
}
