import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { Text } from '@/components/ui/Text';
import { SIGN_IDS, type SignId } from '@/lib/domain/astrology/zodiac';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

/** A segment with a smaller share of the strip has no room for a label. */
const MIN_LABELED_SHARE = 0.2;

export interface SignSegment {
  signId: SignId;
  /** In any unit that all of the strip's segments share. */
  length: number;
}

interface Props {
  segments: SignSegment[];
  highlightedSignIds: readonly SignId[];
}

/** A stretch of the zodiac drawn as a horizontal band. */
export function SignStrip({ segments, highlightedSignIds }: Props): ReactElement {
  const { names } = useLocale();
  const totalLength = segments.reduce((total, { length }) => total + length, 0);
  return (
    <View className="flex-row overflow-hidden rounded-control border border-line">
      {segments.map(({ signId, length }, index) => {
        const sign = SIGN_IDS.indexOf(signId);
        const share = length / totalLength;
        const isHighlighted = highlightedSignIds.includes(signId);
        return (
          <View
            key={signId}
            style={{ width: `${share * 100}%` }}
            className={mergeClasses(
              'items-center gap-1 border-line pb-1 pt-2',
              index > 0 && 'border-l',
              isHighlighted ? 'bg-accent' : 'bg-stripe',
            )}
          >
            {share >= MIN_LABELED_SHARE && (
              <>
                <SignGlyph sign={sign} size={20} color={isHighlighted ? 'onAccent' : 'muted'} />
                <Text
                  variant="caption"
                  // The strip is drawn to scale, so its segments cannot grow with the text.
                  allowFontScaling={false}
                  className={mergeClasses(
                    'max-w-full text-[12px] leading-[17px]',
                    isHighlighted && 'font-strong text-onAccent',
                  )}
                >
                  {names.getSignName(sign)}
                </Text>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}
