import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { signOut } from '@/lib/features/account/session';
import { resetChat } from '@/lib/features/chat/reset-chat';
import type { Services } from '@/lib/platform/services/services';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { dismissToast } from '@/lib/platform/toast/toast-store';

/**
 * Returns the app to its state after installation. Deleting the database file writes no
 * tombstones, so nothing is deleted in the cloud. Every step is idempotent, to allow a retry.
 */
export async function deleteLocalData(services: Services, queryClient: QueryClient): Promise<void> {
  // Chat and sync stop first, because a later write from either would recreate data.
  await resetChat();
  await signOut(services);

  await services.store.deleteDatabase();
  await useSettings.setState(INITIAL_SETTINGS);
  // On iOS, AsyncStorage.clear() rejects when its directory does not exist.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  queryClient.removeQueries();
  // A toast's Undo action holds deleted records.
  dismissToast();

  await services.files.deleteCachedFiles();
  await services.reminders.cancelReminder();
}
