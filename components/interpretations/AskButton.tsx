import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { IconAction } from '@/components/ui/IconAction';

interface Props {
  /** The title of the passage, for the accessible name. */
  title: string;
  draft: string;
}

/** Opens Chat with `draft` in its composer. */
export function AskButton({ title, draft }: Props): ReactElement {
  const { t } = useTranslation('interpretations');

  return (
    <IconAction
      icon="chatbubble-outline"
      color="accent"
      label={t('ask.accessibleLabel', { title })}
      onPress={() => openRoute({ pathname: '/chat', params: { draft } })}
    />
  );
}
