import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { TermId } from '@/lib/features/glossary/term-ids';

import { DefinitionSheet } from './DefinitionSheet';

/** Renders the sheet in place, because iOS presents a second modal only from inside the first. */
export function DefinitionTrigger({
  term,
  children,
}: PropsWithChildren<{ term: TermId }>): ReactElement {
  const { t } = useTranslation('learn');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('glossary.termHint')}
        onPress={() => setIsOpen(true)}
        className="min-h-target min-w-target max-w-full shrink justify-center active:opacity-60"
      >
        {children}
      </Pressable>
      {isOpen && <DefinitionSheet term={term} onClose={() => setIsOpen(false)} />}
    </>
  );
}
