import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveToggle } from '@/components/saved/SaveToggle';

interface Props {
  /** The path and the title of the topic or practice that holds the prompt. */
  path: string;
  subject: string;
  number: number;
  text: string;
}

export function PromptSaveToggle({ path, subject, number, text }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const title = t('promptTitle', { subject, number });
  return (
    <SaveToggle item={{ sourceType: 'guidance', refId: `${path}?prompt=${number}`, title, text }} />
  );
}
