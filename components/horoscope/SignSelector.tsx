import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { SignSheet, type SignProps } from './SignSheet';

/** The reading's sign and whose it is, in a hero's colours. It opens the sign sheet. */
export function SignSelector(props: SignProps): ReactElement {
  const { t, names } = useLocale();
  const basis = useSettings((settings) => settings.horoscopeBasis);
  const [isOpen, setIsOpen] = useState(false);
  const { sign, followedChart } = props;
  const signName = names.getSignName(sign);
  const source = followedChart
    ? t(`horoscope:profileSign.${basis}`, { name: followedChart.profile.name })
    : t('horoscope:generalReading');
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('horoscope:changeSign', { sign: signName, source })}
        onPress={() => setIsOpen(true)}
        className="min-h-target max-w-full flex-row items-center gap-2.5 self-start active:opacity-70"
      >
        <SignGlyph sign={sign} size={30} color="onHeroAccent" />
        <View className="shrink">
          <View className="flex-row items-center gap-1">
            <Text variant="subheading" className="shrink pt-[2px] text-onHeroAccent">
              {signName}
            </Text>
            <Icon name="chevron-down-outline" size={16} color="onHeroAccent" />
          </View>
          <Text variant="caption" className="text-onHero">
            {source}
          </Text>
        </View>
      </Pressable>
      {isOpen && <SignSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
