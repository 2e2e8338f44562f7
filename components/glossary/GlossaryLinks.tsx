import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { getTermName } from '@/lib/features/learn/term-names';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DefinitionTrigger } from './DefinitionTrigger';

interface Props {
  terms: readonly TermId[];
  title?: string;
}

/** A wrapping row of terms, each of which opens its definition. */
export function GlossaryLinks({ terms, title }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const locale = useLocale();
  return (
    <View className="gap-1">
      <Text variant="eyebrow">{title ?? t('glossary.linksTitle')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {terms.map((term) => (
          <DefinitionTrigger key={term} term={term}>
            <View className="my-1 flex-row items-center gap-1.5 rounded-full border border-border bg-accentTint px-3 py-1.5">
              <Icon name="book-outline" size={14} />
              <Text className="shrink pt-[2px] text-accent">{getTermName(term, locale)}</Text>
            </View>
          </DefinitionTrigger>
        ))}
      </View>
    </View>
  );
}
