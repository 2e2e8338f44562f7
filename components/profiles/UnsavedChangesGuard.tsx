import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useBrowserExitGuard } from './use-browser-exit-guard';

/** Asks before the screen is removed, whether by Back, Android's back button or the iOS swipe. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useBrowserExitGuard(isEnabled);
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.cancel')}
      confirmLabel={t('discard.confirm')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
