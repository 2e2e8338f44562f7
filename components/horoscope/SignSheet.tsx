import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Luminary } from '@/lib/features/chart/selected-birth-sign';
import type { HoroscopeSign } from '@/lib/features/horoscope/use-horoscope-sign';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { ActiveProfileButton } from './ActiveProfileButton';
import { updateSignSettings } from './reading-navigation';
import { SignTiles } from './SignTiles';

const LUMINARIES: Luminary[] = ['sun', 'moon'];

export interface SignProps extends HoroscopeSign {
  hasProfile: boolean;
}

export function SignSheet({
  sign,
  followedChart,
  hasProfile,
  onClose,
}: SignProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('horoscope');
  const basis = useSettings((settings) => settings.horoscopeBasis);

  function followProfile(horoscopeBasis: Luminary): void {
    onClose();
    updateSignSettings({ horoscopeBasis, horoscopeSign: null });
  }

  function selectSign(horoscopeSign: number): void {
    onClose();
    updateSignSettings({ horoscopeSign });
  }

  return (
    <Sheet title={t('chooseSign')} onClose={onClose}>
      {hasProfile && (
        <View className="rounded-card bg-accentTint px-3 pb-2.5 pt-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <ActiveProfileButton
              isFollowingProfile={followedChart !== null}
              onPress={() => followProfile(basis)}
            />
            <ChipGroup
              label={t('basis.label')}
              options={LUMINARIES.map((value) => ({ value, label: t(`basis.${value}`) }))}
              value={followedChart ? basis : null}
              onChange={followProfile}
            />
          </View>
          <Text variant="caption">{t('basis.note')}</Text>
        </View>
      )}
      <SignTiles sign={sign} onChange={selectSign} />
      <Text variant="caption">{t('sidereal.note')}</Text>
    </Sheet>
  );
}
