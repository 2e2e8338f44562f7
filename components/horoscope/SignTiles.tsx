import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

/** Three tiles fit in a row, and fewer with enlarged text. */
const TILE_WIDTH_PERCENT = 30;

interface Props {
  sign: number;
  onChange: (sign: number) => void;
}

export function SignTiles({ sign: selectedSign, onChange }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const { names } = useLocale();
  const fontScale = useFontScale();
  return (
    <View role="radiogroup" aria-label={t('chooseSign')} className="flex-row flex-wrap gap-2">
      {SIGN_IDS.map((signId, sign) => (
        <ChoicePressable
          key={signId}
          role="radio"
          aria-checked={sign === selectedSign}
          onPress={() => onChange(sign)}
          style={{ flexBasis: `${TILE_WIDTH_PERCENT * Math.max(1, fontScale)}%` }}
          className={mergeClasses(
            'max-w-full grow items-center gap-1 rounded-card border px-1 pb-2 pt-3 active:opacity-70',
            sign === selectedSign ? 'border-accent bg-accent' : 'border-border bg-page',
          )}
        >
          <SignGlyph sign={sign} size={28} color={sign === selectedSign ? 'onAccent' : 'accent'} />
          <Text className={sign === selectedSign ? 'text-onAccent' : 'text-foreground'}>
            {names.getSignName(sign)}
          </Text>
        </ChoicePressable>
      ))}
    </View>
  );
}
