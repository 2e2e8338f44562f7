import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { navigateBack } from '@/components/navigation/open-route';
import { UnsavedChangesGuard } from '@/components/profiles/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipField } from '@/components/ui/ChipField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { anniversarySchema, type Anniversary } from '@/lib/contract/records';
import {
  createAnniversaryFormSchema,
  createAnniversaryValues,
} from '@/lib/features/calendar/family/anniversary-form';
import { deleteAnniversary } from '@/lib/features/calendar/family/family-repository';
import { useSaveAnniversary } from '@/lib/features/calendar/family/use-anniversary';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { CivilOriginFields } from './CivilOriginFields';
import { LunarOriginFields } from './LunarOriginFields';
import { OriginSummary } from './OriginSummary';

const OCCASIONS = anniversarySchema.entries.occasion.options;
const ORIGIN_KINDS = ['civil', 'lunar'] as const;

interface Props {
  /** Null for a new anniversary. */
  anniversary: Anniversary | null;
  zones: Zones;
}

export function AnniversaryForm({ anniversary, zones }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const reckoning = useSettings((settings) => settings.monthReckoning);
  const resolver = standardSchemaResolver(createAnniversaryFormSchema(zones, locale));
  const form = useForm({
    defaultValues: createAnniversaryValues(anniversary, reckoning),
    resolver,
  });
  const { control, formState } = form;
  const { value: occasion, onChange: setOccasion } = useController({
    control,
    name: 'occasion',
  }).field;
  const { value: kind, onChange: setKind } = useController({ control, name: 'origin.kind' }).field;
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const saving = useSaveAnniversary(anniversary);
  const deletion = useLocalMutation(deleteAnniversary);
  const isFinished = saving.isSuccess || deletion.isSuccess;

  // Navigating from an effect lets the guard switch off first.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit((fields) => saving.mutate(fields))();
  }

  return (
    <FormProvider {...form}>
      <Card>
        <ChipField
          label={t('familyDates:editor.occasion')}
          hint={t(`familyDates:editor.occasionHints.${occasion}`)}
          options={OCCASIONS.map((value) => ({
            value,
            label: t(`familyDates:editor.occasions.${value}`),
          }))}
          value={occasion}
          onChange={setOccasion}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('familyDates:editor.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <ChipField
          label={t('familyDates:editor.kind')}
          options={ORIGIN_KINDS.map((value) => ({
            value,
            label: t(`familyDates:editor.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {kind === 'civil' ? (
          <CivilOriginFields dateLabel={t(`familyDates:editor.dates.${occasion}`)} zones={zones} />
        ) : (
          <LunarOriginFields />
        )}
      </Card>
      <OriginSummary zones={zones} />
      <View className="flex-row flex-wrap gap-2">
        {anniversary && (
          <Button
            variant="danger"
            label={t('actions.delete')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )}
        <Button
          label={t('actions.save')}
          isBusy={saving.isPending}
          className="grow"
          onPress={submitForm}
        />
      </View>
      {anniversary && isDeleteOpen && !isFinished && (
        <ConfirmSheet
          isDestructive
          title={t('familyDates:editor.deleteTitle')}
          message={t('familyDates:editor.deleteMessage', { name: anniversary.name })}
          confirmLabel={t('actions.delete')}
          isBusy={deletion.isPending}
          error={deletion.isError ? t('errors.saveFailed') : undefined}
          onConfirm={() => deletion.mutate(anniversary.id)}
          onCancel={() => setIsDeleteOpen(false)}
        />
      )}
      <UnsavedChangesGuard isEnabled={formState.isDirty && !isFinished} />
    </FormProvider>
  );
}
