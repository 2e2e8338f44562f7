import { DELETE_CONFIRMATION, type ChangePasswordRequest, type Session } from '@/lib/contract/auth';
import { stopActiveReply } from '@/lib/features/chat/sending-store';
import { preserveMeProfile } from '@/lib/features/profiles/me-profile';
import {
  adoptGuestRecords,
  registerAccount,
  releaseAccountRecords,
  selectAccountsWithRecords,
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
import { TokenWriteError, type TokenStorage } from '@/lib/platform/services/device';
import {
  adoptGuestState,
  discardPersonalState,
  GUEST_OWNER,
  restorePersonalState,
  switchPersonalState,
} from '@/lib/platform/session/personal-state';
import {
  getUserId,
  selectUserId,
  setUploadOffer,
  SIGNED_OUT_SESSION,
  useSession,
  type SessionState,
} from '@/lib/platform/session/session-store';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { dismissToast, showToast } from '@/lib/platform/toast/toast-store';

/** A failure is ignored, because every signed-out launch repeats the deletion. */
async function discardToken(tokenStorage: TokenStorage): Promise<void> {
  await tokenStorage.deleteToken().catch(() => undefined);
}

/** Does not wait for the reply. A token that cannot be revoked now expires unused. */
function revokeToken({ backend }: AccountServices, token: string): void {
  backend.signOut(token).catch(() => undefined);
}

/** Rejects with a TokenWriteError, and revokes `token`, if it cannot be stored. */
async function storeToken(services: AccountServices, token: string): Promise<void> {
  try {
    await services.tokenStorage.setToken(token);
  } catch (cause) {
    revokeToken(services, token);
    throw new TokenWriteError('tokenStorage.setToken failed', { cause });
  }
}

function getSignedInId(): string | undefined {
  return useSession.getState().user?.uid;
}

/** Changes the session and the personal state in one tick, and resolves once both are stored. */
async function setSession(changes: Partial<SessionState>): Promise<void> {
  const session = { ...SIGNED_OUT_SESSION, ...changes };
  const previousOwner = getUserId() ?? GUEST_OWNER;
  const nextOwner = selectUserId(session) ?? GUEST_OWNER;
  // A toast can name the previous owner's records, or hold them for Undo.
  dismissToast();
  await Promise.all([switchPersonalState(previousOwner, nextOwner), useSession.setState(session)]);
}

/** Ends the cloud session only. The account's records stay visible, and new ones belong to it. */
async function expireSession(
  { tokenStorage }: AccountServices,
  message: string = getLocale().t('account:expired.toast'),
): Promise<void> {
  stopSync();
  await setSession({ expiredAccount: useSession.getState().user });
  await discardToken(tokenStorage);
  showToast({ message });
}

/** Loads the stored session. The iOS keychain outlives a reinstall, so a token can be left over. */
export async function restoreSession({
  store,
  tokenStorage,
}: Pick<AccountServices, 'store' | 'tokenStorage'>): Promise<void> {
  await Promise.all([useSession.persist.rehydrate(), restorePersonalState()]);
  const { user, expiredAccount } = useSession.getState();
  if (user) return;
  await discardToken(tokenStorage);
  if (expiredAccount !== undefined) return;
  // Version 1 showed a signed-out account's records, and they must not vanish with the upgrade.
  const [lastAccount = null] = await store.read(selectAccountsWithRecords);
  // If this cannot be stored, the next launch repeats the query.
  await Promise.allSettled([useSession.setState({ expiredAccount: lastAccount })]);
}

/** Starts sync if a user is signed in. */
export function resumeSync(services: AccountServices): void {
  const userId = getSignedInId();
  if (userId) startSync(services, userId, () => expireSession(services));
}

/** Gives an account's records to the guest, and its personal state too if it is the current one. */
export async function releaseAccount({ store }: AccountServices, userId: string): Promise<void> {
  await stopActiveReply();
  await store.write((database) => releaseAccountRecords(database, userId));
  if (getUserId() !== userId) return discardPersonalState(userId);
  await Promise.all([useSession.setState(SIGNED_OUT_SESSION), adoptGuestState()]);
}

/** Discards a session whose reply arrives after another sign-in has finished. */
export async function beginSession(
  services: AccountServices,
  { token, user }: Session,
): Promise<void> {
  if (getSignedInId()) return revokeToken(services, token);
  if (getUserId() !== user.uid) await stopActiveReply();
  const predecessor = await services.store.write((database) => registerAccount(database, user));
  if (predecessor) {
    await setSession({ expiredAccount: predecessor });
    await releaseAccount(services, predecessor.uid);
  }
  await storeToken(services, token);
  // Sync starts in the same tick as the state change, so no screen sees an idle, empty account.
  const persistence = setSession({ user, shouldOfferUpload: true });
  resumeSync(services);
  await persistence;
}

/** Works offline. The account's records and personal state are hidden until it signs in again. */
export async function signOut(services: AccountServices): Promise<void> {
  stopSync();
  await stopActiveReply();
  const token = await services.tokenStorage.getToken().catch(() => null);
  await discardToken(services.tokenStorage);
  if (token) revokeToken(services, token);
  await setSession({});
}

/**
 * Pauses sync during a request that revokes the token, because its 401 would end the session.
 * Before the reply arrives, `userId` may sign out and another user may sign in.
 */
async function runRevokingRequest(
  services: AccountServices,
  userId: string | undefined,
  request: (token: string) => Promise<void>,
): Promise<void> {
  stopSync();
  try {
    await request(await requireToken(services.tokenStorage));
  } catch (error) {
    if (isUnauthorizedError(error) && getSignedInId() === userId) await expireSession(services);
    throw error;
  } finally {
    resumeSync(services);
  }
}

export function changePassword(
  services: AccountServices,
  passwords: ChangePasswordRequest,
): Promise<void> {
  const userId = getSignedInId();
  return runRevokingRequest(services, userId, async (token) => {
    const session = await services.backend.changePassword(token, passwords);
    if (getSignedInId() !== userId) return revokeToken(services, session.token);
    // The change has revoked the previous token, so the session cannot continue without this one.
    await storeToken(services, session.token).catch(async (error: unknown) => {
      await expireSession(services, getLocale().t('account:unstoredToken.password'));
      throw error;
    });
  });
}

/** Deletes the cloud account and signs out. Its local records become guest records. */
export function deleteAccount(services: AccountServices, userId: string): Promise<void> {
  return runRevokingRequest(services, userId, async (token) => {
    await services.backend.deleteAccount(token, { confirmation: DELETE_CONFIRMATION });
    if (getSignedInId() === userId) await discardToken(services.tokenStorage);
    await releaseAccount(services, userId);
  });
}

/** Syncs first, which merges the guest records that the account already has. */
export async function uploadGuestRecords(services: AccountServices, userId: string): Promise<void> {
  await waitForSync();
  const isDeclinedMeanwhile = !useSession.getState().shouldOfferUpload;
  if (isDeclinedMeanwhile) return;
  await services.store.write((database) =>
    preserveMeProfile(database, userId, () => adoptGuestRecords(database, userId)),
  );
  setUploadOffer(false);
  requestSync();
  await adoptGuestState();
}
