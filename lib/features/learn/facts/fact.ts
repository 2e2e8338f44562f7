import type { ENGLISH_STRINGS } from '@/content/en/strings';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

import { getTermName } from '../term-names';

export interface ArticleFact {
  label: string;
  value: string;
  /** The definition that the label opens. */
  term?: TermId;
}

type FactLabelId = keyof typeof ENGLISH_STRINGS.learn.facts.labels;

export function createFact(labelId: FactLabelId, value: string, term?: TermId): ArticleFact {
  return { label: i18n.t(`learn:facts.labels.${labelId}`), value, term };
}

/** A fact labelled with the name of `term`. */
export function createTermFact(term: TermId, value: string, names: AstrologyNames): ArticleFact {
  return { label: getTermName(term, names), value, term };
}

export function formatListOrNone(items: string[]): string {
  return items.length > 0 ? formatList(items) : i18n.t('learn:facts.none');
}
