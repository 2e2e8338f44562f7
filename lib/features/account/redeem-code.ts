import type { Session } from '@/lib/contract/auth';
import type { AccountServices } from '@/lib/features/sync/sync-runner';
import { TokenWriteError } from '@/lib/platform/services/device';
import { clearPendingRequests } from '@/lib/platform/session/pending-requests';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

import { beginSession } from './session';
import { detectLostReply } from './unconfirmed-requests';

interface CodeRequest {
  requestName: 'signUp' | 'reset';
  sendRequest: () => Promise<Session>;
  /** Called if the token cannot be stored, because the server accepts a code only once. */
  openSignIn: () => void;
}

/** Exchanges an e-mailed code for a session. */
export async function redeemCode(
  services: AccountServices,
  { requestName, sendRequest, openSignIn }: CodeRequest,
): Promise<void> {
  const session = await detectLostReply(requestName, sendRequest);
  try {
    await beginSession(services, session);
  } catch (error) {
    if (!(error instanceof TokenWriteError)) throw error;
    openSignIn();
    const change = requestName === 'signUp' ? 'signUp' : 'password';
    showToast({ message: getLocale().t(`account:unstoredToken.${change}`) });
  }
  await clearPendingRequests();
}
