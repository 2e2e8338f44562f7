import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { CUSTOMARY_KOOTA_TOTAL, MAX_KOOTA_TOTAL } from '@/lib/domain/astrology/classical/kootas';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { FONT_FAMILIES } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

const DIAMETER = 88;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MARK_OVERHANG = 3;
const MARK_LABEL_HEIGHT = 16;
/** For points that only some birth times give. */
const POSSIBLE_POINTS_OPACITY = 0.4;

/** Decorative: the text beside it states the total. The customary total is half a turn. */
export function ScoreRing({ totals }: { totals: number[] }): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  const label = { x: CENTER, textAnchor: 'middle', fontFamily: FONT_FAMILIES.strong } as const;
  const getDashes = (total: number): number[] => [
    (total / MAX_KOOTA_TOTAL) * CIRCUMFERENCE,
    CIRCUMFERENCE,
  ];
  return (
    <Svg aria-hidden width={DIAMETER} height={DIAMETER + MARK_LABEL_HEIGHT}>
      <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        <Circle {...circle} stroke={palette.border} />
        <Circle
          {...circle}
          stroke={palette.accent}
          strokeOpacity={POSSIBLE_POINTS_OPACITY}
          strokeDasharray={getDashes(Math.max(...totals))}
        />
        <Circle {...circle} stroke={palette.accent} strokeDasharray={getDashes(totals[0])} />
      </G>
      <Line
        x1={CENTER}
        x2={CENTER}
        y1={DIAMETER - STROKE_WIDTH - MARK_OVERHANG}
        y2={DIAMETER + MARK_OVERHANG}
        stroke={palette.action}
        strokeWidth={3}
      />
      <SvgText
        {...label}
        y={DIAMETER + MARK_LABEL_HEIGHT - 1}
        fontSize={12}
        fill={palette.actionText}
      >
        {CUSTOMARY_KOOTA_TOTAL}
      </SvgText>
      <SvgText {...label} y={CENTER + 9} fontSize={26} fill={palette.foreground}>
        {totals.length === 1 ? totals[0] : t('chart:uncertainty.mark')}
      </SvgText>
    </Svg>
  );
}
