import type { ReactElement } from 'react';

import { QuestionText } from '@/components/ui/QuestionText';
import { Text } from '@/components/ui/Text';

import { SharePictureButton, type SharePictureProps } from './SharePictureButton';

interface Props extends Pick<SharePictureProps, 'subject' | 'headline' | 'isOnHero'> {
  /** Paragraphs are separated by blank lines. */
  text: string;
  question?: string;
  /** The passage's basis or uncertainty, where `subject` does not state it. */
  note?: string;
}

/** Shares editorial text as a picture. */
export function SharePassageButton({ text, question, note, ...props }: Props): ReactElement {
  return (
    <SharePictureButton {...props} isEditorial>
      {text.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="prose">
          {paragraph}
        </Text>
      ))}
      {question ? <QuestionText question={question} /> : null}
      {note ? <Text variant="caption">{note}</Text> : null}
    </SharePictureButton>
  );
}
