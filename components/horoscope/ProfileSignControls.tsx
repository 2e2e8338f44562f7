import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Settings } from '@/lib/platform/settings/settings';

type SignBasis = Settings['horoscopeBasis'];

const SIGN_BASES: SignBasis[] = ['sun', 'moon'];

export interface ProfileSignControlsProps {
  hasProfile: boolean;
  isFollowingProfile: boolean;
  basis: SignBasis;
  onFollowProfile: (basis: SignBasis) => void;
}

export function ProfileSignControls({
  hasProfile,
  isFollowingProfile,
  basis,
  onFollowProfile,
}: ProfileSignControlsProps): ReactElement {
  const { t } = useTranslation('horoscope');
  if (!hasProfile) {
    return (
      <Button
        variant="plain"
        icon="person-add-outline"
        label={t('addProfile')}
        className="max-w-full self-start px-0"
        onPress={() => openRoute('/profile/new')}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Button
        variant="plain"
        icon={isFollowingProfile ? 'checkmark-circle' : 'person-circle-outline'}
        label={t('useActiveProfile')}
        className="max-w-full px-0"
        onPress={() => onFollowProfile(basis)}
      />
      <ChipGroup
        label={t('basis.label')}
        options={SIGN_BASES.map((value) => ({ value, label: t(`basis.${value}`) }))}
        value={isFollowingProfile ? basis : null}
        onChange={onFollowProfile}
      />
    </View>
  );
}
