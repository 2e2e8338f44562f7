import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToast } from '@/lib/platform/toast/toast-store';

import { Button } from './Button';
import { blockSecondTap } from './double-tap';
import { IconAction } from './IconAction';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 7000;
const TAB_BAR_CLEARANCE = 84;

function closeToast(): void {
  blockSecondTap();
  dismissToast();
}

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="alert"
      className="absolute min-h-[52px] w-[92%] max-w-sheet flex-row items-center self-center rounded-card border border-accent bg-accentTint py-1 pl-4 pr-1"
      style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
    >
      <Text className="flex-1 py-2">{message}</Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            closeToast();
            action.onPress();
          }}
        />
      )}
      <IconAction icon="close-outline" label={t('actions.hideToast')} onPress={closeToast} />
    </View>
  );
}
