import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_ARTWORK } from '@/lib/platform/theme/mark-svg';

export function TaravaliMark({ size }: { size: number }): ReactElement {
  const { background, diamond, stars } = MARK_ARTWORK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={background.cornerRadius} fill={background.fill} />
      <Path
        d={diamond.path}
        fill="none"
        stroke={diamond.stroke}
        strokeWidth={diamond.strokeWidth}
        strokeLinejoin="round"
      />
      <Path d={stars.path} fill={stars.fill} />
    </Svg>
  );
}
