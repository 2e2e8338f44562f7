import type { ReactElement } from 'react';

import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';

import { SIGN_OUTLINES } from './glyph-outlines';
import { LineGlyph, type GlyphAppearance } from './LineGlyph';

interface Props extends GlyphAppearance {
  /** From 0 (Aries) to 11 (Pisces). */
  sign: number;
}

export function SignGlyph({ sign, ...appearance }: Props): ReactElement {
  return <LineGlyph outline={SIGN_OUTLINES[SIGN_IDS[sign]]} {...appearance} />;
}
