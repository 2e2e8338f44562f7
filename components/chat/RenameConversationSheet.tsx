import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Conversation } from '@/lib/contract/records';
import { renameConversation } from '@/lib/features/chat/conversation-repository';
import { createTitleFormSchema } from '@/lib/features/chat/title-form-schema';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function RenameConversationSheet({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const locale = useLocale();
  const renaming = useLocalMutation(renameConversation);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(createTitleFormSchema(locale)),
    defaultValues: { title: conversation.title },
  });
  const submitTitle = handleSubmit(({ title }) =>
    renaming.mutate({ id: conversation.id, title }, { onSuccess: onClose }),
  );

  return (
    <ConfirmSheet
      title={t('rename.title')}
      confirmLabel={t('common:actions.save')}
      isBusy={renaming.isPending}
      hasUnsavedInput={formState.isDirty}
      error={
        renaming.isError
          ? describeStorageError(renaming.error, t('common:errors.saveFailed'), locale)
          : undefined
      }
      onConfirm={submitTitle}
      onCancel={onClose}
    >
      <FormTextField
        // On the web an auto-focused input stops the sheet from returning focus to its button.
        autoFocus={Platform.OS !== 'web'}
        selectTextOnFocus
        control={control}
        name="title"
        label={t('rename.label')}
        returnKeyType="done"
        onSubmitEditing={submitTitle}
      />
    </ConfirmSheet>
  );
}
