import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { ProfileRadioList } from '@/components/profiles/ProfileRadioList';
import { Sheet } from '@/components/ui/Sheet';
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
  const { t } = useTranslation('matching');
  const isLargeText = useIsLargeText();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t(`roles.${matchRole}`);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsListOpen(true)}
        className={mergeClasses(
          'items-center gap-1.5 rounded-card border bg-card px-2 py-3 active:opacity-60',
          !isLargeText && 'flex-1',
          profile ? 'border-solid border-border' : 'border-dashed border-line',
        )}
      >
        <Text variant="eyebrow" className="text-center">
          {title}
        </Text>
        <ProfileAvatar name={profile?.name} />
        <Text variant="label" className="max-w-full text-center text-accent">
          {profile?.name ?? t('chooseProfile')}
        </Text>
      </Pressable>
      {isListOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <ProfileRadioList
            label={title}
            selectedId={profile?.id}
            onSelect={(selectedProfile) => {
              onSelect(matchRole, selectedProfile);
              setIsListOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
