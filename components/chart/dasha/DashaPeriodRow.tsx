import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { hasSubPeriods, isSignLord, listDashaPeriods, SIGN_IDS } from '@/lib/domain/astrology';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { DashaPeriodLabel, type DashaPeriodProps } from './DashaPeriodLabel';

const PERIOD_ROW_CLASSES = 'min-h-target flex-row items-center gap-3 px-3 py-2';

/** A period that opens into the periods of the next level, where there is one. */
export function DashaPeriodRow(props: DashaPeriodProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { timeline, period } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasSubPeriods(timeline, period)) {
    return (
      <View accessible className={PERIOD_ROW_CLASSES}>
        <DashaPeriodLabel {...props} />
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={`${PERIOD_ROW_CLASSES} active:opacity-60`}
      >
        {period.level === 0 && (
          <GlyphTile>
            {isSignLord(period.lord) ? (
              <SignGlyph sign={SIGN_IDS.indexOf(period.lord)} />
            ) : (
              <BodyGlyph body={period.lord} />
            )}
          </GlyphTile>
        )}
        <DashaPeriodLabel {...props} />
        <Icon
          name={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          size={16}
          color="muted"
        />
      </Pressable>
      {isExpanded && (
        <View
          className={mergeClasses('mb-2 border-l-2 border-border', isLargeText ? 'ml-3' : 'ml-6')}
        >
          {listDashaPeriods(timeline, period).map((child) => (
            <DashaPeriodRow key={child.startOffset} {...props} period={child} />
          ))}
        </View>
      )}
    </>
  );
}
