import type { ReactElement } from 'react';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { CHART_OUTLINES } from '@/components/glyphs/glyph-outlines';
import { LineGlyph, type GlyphAppearance } from '@/components/glyphs/LineGlyph';
import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isSubjectId, type ArticleId } from '@/lib/features/glossary/term-ids';
import { getSubject } from '@/lib/features/learn/subjects';
import { usePalette } from '@/lib/platform/theme/use-palette';

const GUIDE_ICONS = {
  'what-is-jyotisha': 'sparkles-outline',
  'planets-signs-houses': 'planet-outline',
  'sidereal-and-western': 'swap-horizontal-outline',
  'why-birth-time-matters': 'time-outline',
  'nakshatras-and-padas': 'star-outline',
  transits: 'sync-outline',
  'sun-and-moon-signs': 'moon-outline',
  'vimshottari-dasha': 'hourglass-outline',
  'yogini-dasha': 'flower-outline',
  'ashtottari-dasha': 'aperture-outline',
  'chara-dasha': 'compass-outline',
  'divisional-charts': 'layers-outline',
  'planet-condition': 'eye-outline',
  'chart-portrait': 'person-outline',
  yogas: 'link-outline',
  'ruler-yogas': 'ribbon-outline',
  'feared-yogas': 'leaf-outline',
  'annual-charts': 'sunny-outline',
  ashtakavarga: 'keypad-outline',
  'six-strengths': 'bar-chart-outline',
  'five-friendships': 'people-circle-outline',
  'bhava-chalit-chart': 'diamond-outline',
  'kp-system': 'pie-chart-outline',
  'chara-karakas': 'podium-outline',
  'arudha-padas': 'copy-outline',
  'gulika-and-mandi': 'contrast-outline',
  panchanga: 'calendar-outline',
  'lunar-months': 'moon-outline',
  'festival-days': 'bonfire-outline',
  'monthly-fasts': 'water-outline',
  'hours-of-the-day': 'partly-sunny-outline',
  eclipses: 'disc-outline',
  'tithi-anniversaries': 'flame-outline',
  'choosing-a-day': 'calendar-number-outline',
  'planetary-returns': 'repeat-outline',
  'sade-sati': 'footsteps-outline',
  'birth-summary': 'happy-outline',
  matching: 'people-outline',
  poruthams: 'git-compare-outline',
  'old-kundli': 'reader-outline',
  'ayanamsas-and-nodes': 'options-outline',
} satisfies Partial<Record<ArticleId, IconGlyph>>;

/** Two digits at this share of the emblem's size are as wide as a glyph. */
const NUMERAL_SCALE = 0.75;

function Numeral({
  value,
  size,
  color,
}: Required<GlyphAppearance> & { value: number }): ReactElement {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      variant="mono"
      allowFontScaling={false}
      style={{ color: palette[color], fontSize: size * NUMERAL_SCALE, lineHeight: size }}
    >
      {value}
    </Text>
  );
}

/** An article's decorative glyph, icon or number. */
export function ArticleEmblem({
  id,
  ...appearance
}: Required<GlyphAppearance> & { id: ArticleId }): ReactElement {
  if (id === 'reading-the-diamond')
    return <LineGlyph outline={CHART_OUTLINES.north} {...appearance} />;
  if (id === 'south-indian-chart')
    return <LineGlyph outline={CHART_OUTLINES.south} {...appearance} />;
  if (!isSubjectId(id)) return <Icon name={GUIDE_ICONS[id]} {...appearance} />;

  const subject = getSubject(id);
  switch (subject.kind) {
    case 'sign':
      return <SignGlyph sign={subject.sign} {...appearance} />;
    case 'body':
    case 'dasha':
      return <BodyGlyph body={subject.body} {...appearance} />;
    case 'house':
      return <Numeral value={subject.house} {...appearance} />;
    case 'nakshatra':
      return <Numeral value={subject.nakshatra + 1} {...appearance} />;
  }
}
