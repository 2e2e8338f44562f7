import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { ProfilePicker } from './ProfilePicker';

interface Props {
  title: string;
  /** Ids of visible profiles only: any other id would count toward `maxCount` and have no row. */
  selectedIds: string[];
  maxCount: number;
  excludedId?: string;
  onConfirm: (profileIds: string[]) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

/** Picks up to `maxCount` profiles. */
export function ProfileMultiPickerSheet({
  title,
  selectedIds,
  maxCount,
  excludedId,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const [checkedIds, setCheckedIds] = useState(selectedIds);

  function toggleProfile(profileId: string): void {
    const otherIds = checkedIds.filter((id) => id !== profileId);
    setCheckedIds(checkedIds.includes(profileId) ? otherIds : [...otherIds, profileId]);
  }

  const footer = (
    <View className="flex-row items-center gap-3">
      <Text variant="muted" aria-live="polite" className="flex-1">
        {t('picker.selection', { selectedCount: checkedIds.length, maxCount })}
      </Text>
      <Button
        label={t('common:actions.done')}
        onPress={() => {
          onConfirm(checkedIds);
          onClose();
        }}
        className="px-8"
      />
    </View>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      isScrollable={false}
      hasUnsavedInput={!isEqual(checkedIds, selectedIds)}
      onClose={onClose}
    >
      <ProfilePicker
        label={title}
        rowRole="checkbox"
        selectedIds={checkedIds}
        excludedId={excludedId}
        isSelectionFull={checkedIds.length >= maxCount}
        onPress={({ id }) => toggleProfile(id)}
      />
    </Sheet>
  );
}
