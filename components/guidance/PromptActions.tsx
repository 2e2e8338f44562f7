import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerControl } from '@/components/journal/AnswerControl';
import { SaveToggle } from '@/components/saved/SaveToggle';

interface Props {
  /** The path and the title of the topic or practice that holds the prompt. */
  path: string;
  subject: string;
  number: number;
  text: string;
}

export function PromptActions({ path, subject, number, text }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const title = t('promptTitle', { subject, number });
  const refId = `${path}?prompt=${number}`;
  return (
    <AnswerControl refId={refId} title={title} question={text}>
      <SaveToggle item={{ sourceType: 'guidance', refId, title, text }} />
    </AnswerControl>
  );
}
