import type { ComponentProps, ReactElement } from 'react';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { LabeledValue } from '@/components/ui/LabeledValue';
import type { TermId } from '@/lib/features/glossary/term-ids';

import { UncertainText } from '../UncertainText';

interface Props extends ComponentProps<typeof UncertainText> {
  label: string;
  labelTerm: TermId;
}

export function ChartFactLine({ label, labelTerm, ...valueProps }: Props): ReactElement {
  return (
    <LabeledValue
      label={<GlossaryTerm term={labelTerm} label={label} variant="muted" />}
      value={<UncertainText {...valueProps} />}
    />
  );
}
