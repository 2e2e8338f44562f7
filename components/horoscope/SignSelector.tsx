import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { ProfileSignControls, type ProfileSignControlsProps } from './ProfileSignControls';

/** Three tiles fit in a row, and fewer with enlarged text. */
const TILE_WIDTH_PERCENT = 30;

interface SignTilesProps {
  sign: number;
  onChange: (sign: number) => void;
}

interface Props extends SignTilesProps {
  profileControlProps: ProfileSignControlsProps;
}

function SignTiles({ sign: selectedSign, onChange }: SignTilesProps): ReactElement {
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

/** A pill with the current sign, which opens a sheet of all twelve. */
export function SignSelector({ sign, profileControlProps, onChange }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const signName = useLocale().names.getSignName(sign);
  const [isOpen, setIsOpen] = useState(false);

  function selectSign(selectedSign: number): void {
    setIsOpen(false);
    onChange(selectedSign);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('changeSign', { sign: signName })}
        onPress={() => setIsOpen(true)}
        className="min-h-target flex-row items-center gap-2 rounded-full border border-line bg-card px-3 active:opacity-70"
      >
        <SignGlyph sign={sign} size={20} />
        <Text variant="label" className="pt-[2px]">
          {signName}
        </Text>
        <Icon name="chevron-down-outline" size={16} color="muted" />
      </Pressable>
      {isOpen && (
        <Sheet title={t('chooseSign')} onClose={() => setIsOpen(false)}>
          {profileControlProps.hasProfile && (
            <ProfileSignControls
              {...profileControlProps}
              onFollowProfile={(basis) => {
                setIsOpen(false);
                profileControlProps.onFollowProfile(basis);
              }}
            />
          )}
          <SignTiles sign={sign} onChange={selectSign} />
          <Text variant="caption">{t('sidereal.note')}</Text>
        </Sheet>
      )}
    </>
  );
}
