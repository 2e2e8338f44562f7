import type { ChangePasswordRequest, Session } from '@/lib/contract/auth';
import { DELETE_CONFIRMATION } from '@/lib/contract/delete-confirmation';
import {
  adoptGuestRecords,
  registerAccount,
  releaseAccountRecords,
} from '@/lib/features/sync/record-ownership';
import {
  requestSync,
  requireToken,
  startSync,
  stopSync,
  waitForSync,
  type AccountServices,
} from '@/lib/features/sync/sync-runner';
import { isUnauthorizedError } from '@/lib/platform/services/backend';
import type { TokenStorage } from '@/lib/platform/services/device';
import {
  getUserId,
  setUploadOffer,
  SIGNED_OUT_SESSION,
  useSession,
} from '@/lib/platform/session/session-store';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

/** A failure is ignored, because every signed-out launch repeats the deletion. */
async function discardToken(tokenStorage: TokenStorage): Promise<void> {
  await tokenStorage.deleteToken().catch(() => undefined);
}

/** Does not wait for the reply. A token that cannot be revoked now expires unused. */
function revokeToken({ backend }: AccountServices, token: string): void {
  backend.signOut(token).catch(() => undefined);
}

async function clearSession(services: AccountServices, expiredEmail: string | null): Promise<void> {
  stopSync();
  await discardToken(services.tokenStorage);
  await useSession.setState({ ...SIGNED_OUT_SESSION, expiredEmail });
}

async function expireSession(services: AccountServices): Promise<void> {
  await clearSession(services, useSession.getState().user?.email ?? null);
  showToast({ message: getLocale().t('account:expired.toast') });
}

/** Loads the stored session. The iOS keychain outlives a reinstall, so a token can be left over. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  await useSession.persist.rehydrate();
  if (getUserId() === null) await discardToken(tokenStorage);
}

/** Starts sync if a user is signed in. */
export function resumeSync(services: AccountServices): void {
  const userId = getUserId();
  if (userId) startSync(services, userId, () => expireSession(services));
}

/** Discards a session whose reply arrives after another sign-in has finished. */
export async function beginSession(
  services: AccountServices,
  { token, user }: Session,
): Promise<void> {
  if (getUserId() !== null) return revokeToken(services, token);
  await services.store.write((database) => registerAccount(database, user));
  await services.tokenStorage.setToken(token);
  // Sync starts in the same tick as the state change, so no screen sees an idle, empty account.
  const persistence = useSession.setState({ user, expiredEmail: null, shouldOfferUpload: true });
  resumeSync(services);
  await persistence;
}

/** Stops sync and signs this device out, also offline. Local and cloud records are kept. */
export async function signOut(services: AccountServices): Promise<void> {
  stopSync();
  const token = await services.tokenStorage.getToken().catch(() => null);
  await clearSession(services, null);
  if (token) revokeToken(services, token);
}

/**
 * Pauses sync during a request that revokes the token, because its 401 would end the session.
 * Before the reply arrives, `userId` may sign out and another user may sign in.
 */
async function runRevokingRequest(
  services: AccountServices,
  userId: string | null,
  request: (token: string) => Promise<void>,
): Promise<void> {
  stopSync();
  try {
    await request(await requireToken(services.tokenStorage));
  } catch (error) {
    if (isUnauthorizedError(error) && getUserId() === userId) await expireSession(services);
    throw error;
  } finally {
    resumeSync(services);
  }
}

export function changePassword(
  services: AccountServices,
  passwords: ChangePasswordRequest,
): Promise<void> {
  const userId = getUserId();
  return runRevokingRequest(services, userId, async (token) => {
    const session = await services.backend.changePassword(token, passwords);
    if (getUserId() === userId) await services.tokenStorage.setToken(session.token);
    else revokeToken(services, session.token);
  });
}

/** Deletes the cloud account and signs out. Its local records become guest records. */
export function deleteAccount(services: AccountServices, userId: string): Promise<void> {
  return runRevokingRequest(services, userId, async (token) => {
    await services.backend.deleteAccount(token, { confirmation: DELETE_CONFIRMATION });
    await services.store.write((database) => releaseAccountRecords(database, userId));
    if (getUserId() === userId) await clearSession(services, null);
  });
}

/** Pulls first, so that a guest record cannot overwrite a cloud record that has the same id. */
export async function uploadGuestRecords(services: AccountServices, userId: string): Promise<void> {
  await waitForSync();
  const isDeclinedMeanwhile = !useSession.getState().shouldOfferUpload;
  if (isDeclinedMeanwhile) return;
  await services.store.write((database) => adoptGuestRecords(database, userId));
  setUploadOffer(false);
  requestSync();
}
