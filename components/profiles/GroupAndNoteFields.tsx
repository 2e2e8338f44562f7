import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';
import { useGroupNames } from '@/lib/features/profiles/use-birth-profiles';

const MAX_SUGGESTION_COUNT = 6;

export function GroupAndNoteFields({ form }: { form: BirthForm }): ReactElement {
  const { t } = useTranslation('profiles');
  const groupBinding = useFieldBinding(form.control, 'groupName');
  const noteBinding = useFieldBinding(form.control, 'note');
  const suggestions = useGroupNames().slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View className="gap-4 border-t border-border pt-4 md:flex-row md:gap-6">
      <View className="gap-1 md:flex-1">
        <TextField
          {...groupBinding}
          label={t('editor.group')}
          hint={t('editor.groupHint')}
          autoCapitalize="words"
          value={form.values.groupName}
          onChangeText={(groupName) => form.changeValues({ groupName })}
        />
        {suggestions.length > 0 && (
          <ChipGroup
            label={t('editor.groupSuggestions')}
            options={suggestions.map((name) => ({ value: name, label: name }))}
            value={form.values.groupName}
            onChange={(groupName) => form.changeValues({ groupName })}
          />
        )}
      </View>
      <TextField
        {...noteBinding}
        multiline
        label={t('editor.note')}
        hint={t('editor.noteHint')}
        value={form.values.note}
        onChangeText={(note) => form.changeValues({ note })}
        className="md:flex-1"
      />
    </View>
  );
}
