import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageChips } from '@/components/settings/LanguageChips';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { useScreenContentStyle } from '@/components/ui/use-screen-content-style';
import { MIN_SCREEN_WIDTHS, SPACING } from '@/lib/platform/theme/tokens';

import { OnboardingActions } from './OnboardingActions';
import { OnboardingHero } from './OnboardingHero';

const HIGHLIGHTS = [
  { key: 'chart', icon: 'planet-outline' },
  { key: 'uncertainty', icon: 'time-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

/** With larger text, pinned actions would leave too little room for the rest. */
const MAX_PINNED_FONT_SCALE = 1.3;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle('page');
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const areActionsPinned = width < MIN_SCREEN_WIDTHS.md && fontScale <= MAX_PINNED_FONT_SCALE;
  return (
    <View role="main" className="flex-1" style={{ paddingTop: insets.top }}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          contentStyle,
          { flexGrow: 1, justifyContent: 'center' },
          areActionsPinned && { paddingBottom: SPACING.gutter },
        ]}
      >
        <View className="grow gap-5 md:grow-0 md:flex-row md:gap-10 md:px-8">
          <View className="grow gap-2 md:flex-1">
            <View className="items-center">
              <LanguageChips />
            </View>
            <OnboardingHero />
          </View>
          <View className="gap-3 md:flex-1 md:gap-6 md:py-6">
            {HIGHLIGHTS.map(({ key, icon }) => (
              <View key={key} className="flex-row gap-3">
                <View className="h-[40px] w-[40px] items-center justify-center rounded-full bg-accentTint">
                  <Icon name={icon} />
                </View>
                <View className="flex-1">
                  <Text variant="subheading">{t(`onboarding.${key}.title`)}</Text>
                  <Text variant="muted">{t(`onboarding.${key}.text`)}</Text>
                </View>
              </View>
            ))}
            {!areActionsPinned && <OnboardingActions />}
          </View>
        </View>
      </ScrollView>
      {areActionsPinned && (
        <View style={[contentStyle, { paddingTop: 0 }]}>
          <OnboardingActions />
        </View>
      )}
    </View>
  );
}
