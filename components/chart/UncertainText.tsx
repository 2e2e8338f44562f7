import type { ReactElement } from 'react';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Text, type TextVariant } from '@/components/ui/Text';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import type { UncertainValueProps } from './CandidatesSheet';
import { UncertaintyChip } from './UncertaintyChip';

interface Props extends UncertainValueProps {
  /** The glossary term that a certain value opens. */
  term?: TermId;
  variant?: TextVariant;
  className?: string;
}

/** The value for the stated birth time. If uncertain, it carries a "?" and opens the candidates. */
export function UncertainText({ term, variant, className, ...props }: Props): ReactElement {
  const { value, certain } = props.uncertain;
  if (certain && term) {
    // The padding matches the chip's, so that first lines align whether or not the text wraps.
    return (
      <GlossaryTerm
        term={term}
        label={value}
        variant={variant}
        className={mergeClasses('py-3', className)}
      />
    );
  }
  const text = (
    <Text variant={variant} className={mergeClasses('shrink', className)}>
      {value}
    </Text>
  );
  return certain ? text : <UncertaintyChip {...props}>{text}</UncertaintyChip>;
}
