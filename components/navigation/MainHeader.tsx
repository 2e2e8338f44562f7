import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Wordmark } from '@/components/branding/Wordmark';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { IconAction } from '@/components/ui/IconAction';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';

import { HeaderBar } from './HeaderBar';
import { ProfileSwitcherSheet } from './ProfileSwitcherSheet';
import { TileDrawer } from './TileDrawer';
import { TransitsShortcut } from './TransitsShortcut';

export function MainHeader(): ReactElement {
  const { t } = useTranslation();
  const [openOverlay, setOpenOverlay] = useState<'drawer' | 'profiles' | null>(null);
  const name = useActiveProfile().data?.name;
  const closeOverlay = (): void => setOpenOverlay(null);
  return (
    <>
      <HeaderBar>
        {/* Equal sides centre the wordmark. Yoga would add a `min-width` to one side's growth. */}
        <View className="shrink grow basis-[98px]">
          <IconAction
            icon="menu-outline"
            label={t('navigation.openMenu')}
            onPress={() => setOpenOverlay('drawer')}
          />
        </View>
        <Wordmark />
        <View className="grow basis-[98px] flex-row items-center justify-end">
          <TransitsShortcut />
          <Pressable
            role="button"
            aria-label={
              name ? t('profileSwitcher.openWithName', { name }) : t('profileSwitcher.open')
            }
            onPress={() => setOpenOverlay('profiles')}
            className="h-target w-target items-center justify-center active:opacity-60"
          >
            <ProfileAvatar name={name} />
          </Pressable>
        </View>
      </HeaderBar>
      {openOverlay === 'drawer' && <TileDrawer onClose={closeOverlay} />}
      {openOverlay === 'profiles' && <ProfileSwitcherSheet onClose={closeOverlay} />}
    </>
  );
}
