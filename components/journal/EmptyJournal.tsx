import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import type { EntryFilter } from '@/lib/features/journal/journal-entry';

interface Props {
  filter: EntryFilter;
  hasProfile: boolean;
}

export function EmptyJournal({ filter, hasProfile }: Props): ReactElement {
  const { t } = useTranslation('journal');
  if (filter === 'lifeEvent' && !hasProfile) return <FirstProfilePrompt />;
  const answerAction = {
    label: t('empty.openHoroscope'),
    onPress: () => openRoute('/horoscope?period=day'),
  };
  return (
    <EmptyState
      icon="create-outline"
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      // The screen's header already has the button that adds a life event.
      action={filter === 'lifeEvent' ? undefined : answerAction}
    />
  );
}
