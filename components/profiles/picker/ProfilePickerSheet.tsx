import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { BirthProfile } from '@/lib/contract/records';

import { ProfilePicker } from './ProfilePicker';

interface Props {
  title: string;
  selectedId: string | null | undefined;
  excludedId?: string;
  footer?: ReactNode;
  onSelect: (profile: BirthProfile) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** Picks one profile. */
export function ProfilePickerSheet({
  title,
  selectedId,
  excludedId,
  footer,
  onSelect,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title={title} footer={footer} isScrollable={false} onClose={onClose}>
      <ProfilePicker
        label={title}
        rowRole="radio"
        selectedIds={selectedId ? [selectedId] : []}
        excludedId={excludedId}
        onPress={(profile) => {
          onSelect(profile);
          onClose();
        }}
      />
    </Sheet>
  );
}
