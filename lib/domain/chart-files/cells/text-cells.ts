import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_PROFILE_NOTE_LENGTH } from '@/lib/contract/records';

import { ChartFileError } from '../problems';
import type { Cells, FileBirth } from '../types';

type BirthTexts = Pick<FileBirth, 'name' | 'placeLabel' | 'groupName' | 'note' | 'warnings'>;

/** Never ends in half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function parseTextCells({ name, place = '', group = '', note = '' }: Cells): BirthTexts {
  if (!name) throw new ChartFileError('noName');
  // The note keeps a name that is too long.
  const fullNote = name.length > MAX_NAME_LENGTH ? `${name}\n${note}`.trim() : note;
  const texts = {
    name: truncateText(name, MAX_NAME_LENGTH),
    placeLabel: truncateText(place, MAX_LABEL_LENGTH),
    groupName: truncateText(group, MAX_NAME_LENGTH) || null,
    note: truncateText(fullNote, MAX_PROFILE_NOTE_LENGTH) || null,
  };
  const isShortened = Object.values(texts).join('') !== name + place + group + fullNote;
  return { ...texts, warnings: isShortened ? ['shortened'] : [] };
}
