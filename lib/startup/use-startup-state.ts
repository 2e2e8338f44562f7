import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/lib/account/session';
import { restoreChat } from '@/lib/chat/restore-chat';
import { i18n } from '@/lib/i18n/i18n';
import { useServices } from '@/lib/services/services-context';
import { useSettings } from '@/lib/settings/settings-store';

type StartupState = { status: 'pending' | 'ready' } | { status: 'failed'; error: Error };

/** Opens the database and restores the persisted stores. */
export function useStartupState(): StartupState {
  const { store, tokenStorage } = useServices();
  const [state, setState] = useState<StartupState>({ status: 'pending' });

  useEffect(() => {
    Promise.all([
      store.open(),
      useSettings.persist.rehydrate(),
      restoreSession(tokenStorage),
      i18n.changeLanguage(getLocales()[0].languageTag),
    ])
      .then(() => restoreChat(store))
      .then(
        () => setState({ status: 'ready' }),
        (error: Error) => setState({ status: 'failed', error }),
      );
  }, [store, tokenStorage]);

  return state;
}
