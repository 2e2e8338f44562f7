import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { ProfilePickerSheet } from '@/components/profiles/picker/ProfilePickerSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { BirthProfile } from '@/lib/contract/records';
import type { MatchRole } from '@/lib/domain/astrology';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  matchRole: MatchRole;
  profile: BirthProfile | undefined;
  onSelect: (role: MatchRole, profile: BirthProfile) => void;
}

export function RolePicker({ matchRole, profile, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['matching', 'common']);
  const isLargeText = useIsLargeText();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t(`roles.${matchRole}`);

  function addProfile(): void {
    setIsListOpen(false);
    openRoute(`/profile/new?matchRole=${matchRole}`);
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsListOpen(true)}
        className={mergeClasses(
          'items-center justify-center rounded-card border bg-card px-2 pb-1 pt-2 active:opacity-60',
          !isLargeText && 'flex-1',
          profile ? 'border-solid border-border' : 'border-dashed border-line',
        )}
      >
        <Text variant="eyebrow" className="text-center">
          {title}
        </Text>
        <Text variant="label" className="max-w-full text-center text-accent">
          {profile?.name ?? t('chooseProfile')}
        </Text>
      </Pressable>
      {isListOpen && (
        <ProfilePickerSheet
          title={title}
          selectedId={profile?.id}
          footer={
            <Button
              variant="secondary"
              label={t('common:profileSwitcher.add')}
              onPress={addProfile}
            />
          }
          onSelect={(selectedProfile) => onSelect(matchRole, selectedProfile)}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
