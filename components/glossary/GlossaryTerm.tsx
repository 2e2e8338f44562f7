import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { getTermName } from '@/lib/features/learn/term-names';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { DefinitionTrigger } from './DefinitionTrigger';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'className'> {
  term: TermId;
  /** Defaults to the term's name. */
  label?: string;
}

/** Underlined text that opens a definition. It renders a View, so it cannot be nested in Text. */
export function GlossaryTerm({ term, label, ...textProps }: Props): ReactElement {
  const locale = useLocale();
  const palette = usePalette();
  return (
    <DefinitionTrigger term={term}>
      <Text
        {...textProps}
        style={{
          textDecorationLine: 'underline',
          textDecorationStyle: 'dotted',
          textDecorationColor: palette.line,
        }}
      >
        {label ?? getTermName(term, locale)}
      </Text>
    </DefinitionTrigger>
  );
}
