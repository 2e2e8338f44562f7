import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { createNextKeyProps, LITERAL_KEYPAD } from '@/components/pickers/keypads';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { BirthProfile } from '@/lib/contract/records';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { createFormValues, EMPTY_FORM_VALUES } from '@/lib/features/profiles/form-values';
import { useBirthForm } from '@/lib/features/profiles/use-birth-form';
import { useSaveProfile } from '@/lib/features/profiles/use-save-profile';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

import { BirthDateFields } from './BirthDateFields';
import { BirthEcho } from './BirthEcho';
import { BirthplaceFields } from './BirthplaceFields';
import { BirthTimeFields } from './BirthTimeFields';
import { closeProfileEditor } from './close-profile-editor';
import { OffsetQuestions } from './OffsetQuestions';
import { OptionalFields } from './OptionalFields';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface Props {
  /** Null for a new profile. */
  profile: BirthProfile | null;
  zones: Zones;
}

export function BirthProfileForm({ profile, zones }: Props): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const locale = useLocale();
  const { matchRole } = useLocalSearchParams<{ matchRole?: string }>();
  const [initialValues] = useState(() =>
    profile ? createFormValues(profile, zones) : EMPTY_FORM_VALUES,
  );
  const form = useBirthForm(initialValues, zones);
  const nameBinding = useFieldBinding(form.control, 'name');
  // A question stands above Save, where its error is in view, unless the form opens with it.
  const [opensWithQuestion] = useState(form.birth?.offset === null);
  const saveProfile = useSaveProfile(profile);
  const savedProfileId = saveProfile.data;

  // Navigating from an effect lets the guard switch off first.
  useEffect(() => {
    if (savedProfileId) closeProfileEditor(savedProfileId, matchRole);
  }, [savedProfileId, matchRole]);

  function submitForm(): void {
    // Focusing the first invalid input scrolls to it, unless it still has the focus.
    Keyboard.dismiss();
    void form.handleSubmit((draft) => saveProfile.mutate(draft))();
  }

  return (
    <View className="gap-4">
      {opensWithQuestion && <OffsetQuestions form={form} />}
      <View className="gap-4 md:flex-row md:gap-6">
        <View className="gap-4 md:flex-1">
          <TextField
            {...LITERAL_KEYPAD}
            {...createNextKeyProps(() => form.setFocus('date'))}
            {...nameBinding}
            label={t('editor.name')}
            autoCapitalize="words"
            value={form.values.name}
            onChangeText={(name) => form.changeValues({ name })}
          />
          <BirthDateFields form={form} />
          <BirthTimeFields form={form} onNext={() => form.setFocus('place.pendingQuery')} />
          {profile?.birthTime === null && !form.isChanged && (
            <Button
              variant="secondary"
              label={locale.t('kundli:link')}
              // Replaces the editor, whose values would be outdated once a time is saved.
              onPress={() => router.replace(`/kundli-time/${profile.id}`)}
            />
          )}
        </View>
        <View className="gap-2 border-t border-border pt-4 md:flex-1 md:border-l md:border-t-0 md:pl-6 md:pt-0">
          <Text variant="heading">{t('editor.place')}</Text>
          <BirthplaceFields form={form} zones={zones} />
        </View>
      </View>
      <OptionalFields form={form} />
      {!opensWithQuestion && <OffsetQuestions form={form} />}
      {form.birth && <BirthEcho birth={form.birth} />}
      {saveProfile.isError && (
        <Notice
          tone="danger"
          message={describeStorageError(saveProfile.error, t('editor.saveFailed'), locale)}
        />
      )}
      {form.values.needsPlaceReview && (
        <Text variant="muted" className="text-center">
          {t('editor.confirmToSave')}
        </Text>
      )}
      <Button
        label={t('common:actions.save')}
        disabled={form.values.needsPlaceReview}
        isBusy={saveProfile.isPending || saveProfile.isSuccess}
        onPress={submitForm}
        className="md:self-end md:px-20"
      />
      <UnsavedChangesGuard isEnabled={form.isChanged && !saveProfile.isSuccess} />
    </View>
  );
}
