import type { ReactElement } from 'react';

import { QuestionText } from '@/components/ui/QuestionText';
import { Text } from '@/components/ui/Text';

import type { PictureContent } from './PictureFrame';
import { SharePictureButton } from './SharePictureButton';

interface Props extends Pick<PictureContent, 'subject' | 'headline'> {
  /** Paragraphs are separated by blank lines. */
  text: string;
  question?: string;
  /** The passage's basis or uncertainty, where `subject` does not state it. */
  note?: string;
}

/** Shares editorial text as a picture. */
export function SharePassageButton({ text, question, note, ...titles }: Props): ReactElement {
  return (
    <SharePictureButton {...titles} isEditorial>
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
