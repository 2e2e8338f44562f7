import type { Strings } from '@/content/languages';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getTermName } from '../term-names';

export interface ArticleFact {
  label: string;
  value: string;
  /** The definition that the label opens. */
  term?: TermId;
}

type FactLabelId = keyof Strings['learn']['facts']['labels'];

export function createFact(
  labelId: FactLabelId,
  value: string,
  { t }: Locale,
  term?: TermId,
): ArticleFact {
  return { label: t(`learn:facts.labels.${labelId}`), value, term };
}

/** A fact labelled with the name of `term`. */
export function createTermFact(term: TermId, value: string, locale: Locale): ArticleFact {
  return { label: getTermName(term, locale), value, term };
}

export function formatListOrNone(items: string[], { t, formatList }: Locale): string {
  return items.length > 0 ? formatList(items) : t('learn:facts.none');
}
