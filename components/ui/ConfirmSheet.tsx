import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Keeps the sheet open. It defaults to `isBusy`, since closing does not stop a running action. */
  isCancelDisabled?: boolean;
  isConfirmDisabled?: boolean;
  isContentDraggable?: boolean;
  hasUnsavedInput?: boolean;
  error?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
  isCancelDisabled = isBusy,
  isConfirmDisabled,
  isContentDraggable,
  hasUnsavedInput,
  error,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        disabled={isCancelDisabled}
        onPress={onCancel}
      />
      <Button
        className="max-w-full grow"
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </View>
  );
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      isCloseDisabled={isCancelDisabled}
      isContentDraggable={isContentDraggable}
      hasUnsavedInput={hasUnsavedInput}
      footer={actions}
    >
      {message ? <Text variant="prose">{message}</Text> : null}
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
