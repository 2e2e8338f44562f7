import { useState, type ReactElement } from 'react';

import { ProfileMultiPickerSheet } from '@/components/profiles/picker/ProfileMultiPickerSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { BirthProfile } from '@/lib/contract/records';
import { useLocale } from '@/lib/platform/settings/use-locale';

const MAX_PROFILES = 2;

interface Props {
  profiles: BirthProfile[];
  onChange: (profileIds: string[]) => void;
}

export function ProfilesRow({ profiles, onChange }: Props): ReactElement {
  const { t, formatList } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="people-outline"
        label={t('muhurta:profiles.title')}
        description={formatList(profiles.map(({ name }) => name)) || t('muhurta:profiles.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProfileMultiPickerSheet
          title={t('muhurta:profiles.title')}
          selectedIds={profiles.map(({ id }) => id)}
          maxCount={MAX_PROFILES}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
