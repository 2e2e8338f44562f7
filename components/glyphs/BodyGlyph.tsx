import type { ReactElement } from 'react';

import type { Body } from '@/lib/domain/astrology/zodiac';

import { BODY_OUTLINES } from './glyph-outlines';
import { LineGlyph, type GlyphAppearance } from './LineGlyph';

interface Props extends GlyphAppearance {
  body: Body | 'ascendant';
}

export function BodyGlyph({ body, ...appearance }: Props): ReactElement {
  return <LineGlyph outline={BODY_OUTLINES[body]} {...appearance} />;
}
