import type { ReactElement } from 'react';

import type { TermId } from '@/lib/features/glossary/term-ids';

import { FigureText, type FigureTextProps } from './section/FigureText';
import type { UncertainValueProps } from './UncertaintyChip';

interface Props extends UncertainValueProps, Omit<FigureTextProps, 'figure'> {
  /** The glossary term that a certain value opens. */
  term?: TermId;
}

/** A single `Figure`, outside a `ChartSection`. */
export function UncertainText({ subject, uncertain, term, ...props }: Props): ReactElement {
  return <FigureText {...props} figure={{ subject, text: uncertain, term }} />;
}
