import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { TermId } from '@/lib/features/glossary/term-ids';

import { GlossaryTerm } from './GlossaryTerm';

interface Props {
  terms: readonly TermId[];
}

/** A wrapping row of terms, each of which opens its definition. */
export function GlossaryLinks({ terms }: Props): ReactElement {
  const { t } = useTranslation('learn');

  return (
    <View role="group" aria-label={t('glossary.linksTitle')} className="-my-1.5 flex-row gap-2">
      <View className="h-target justify-center">
        <Icon name="book-outline" size={16} color="muted" />
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        {terms.map((term) => (
          <GlossaryTerm key={term} term={term} variant="muted" />
        ))}
      </View>
    </View>
  );
}
