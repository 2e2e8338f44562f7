import { onlineManager } from '@tanstack/react-query';

import { BackendError } from '@/lib/platform/services/backend';
import { updatePendingRequests, usePendingRequests } from '@/lib/platform/session/pending-requests';

type AccountChange = 'deletion' | 'password';
type RequestName = AccountChange | 'signUp' | 'reset';

/** The server may have applied a request whose reply did not arrive. */
export class UnconfirmedRequestError extends Error {
  readonly requestName: RequestName;

  constructor(requestName: RequestName) {
    super(`The outcome of the ${requestName} request is unknown`);
    this.requestName = requestName;
  }
}

/** For a request that is not idempotent. One that starts offline cannot have been applied. */
export async function detectLostReply<Reply>(
  requestName: RequestName,
  sendRequest: () => Promise<Reply>,
): Promise<Reply> {
  const wasOnline = onlineManager.isOnline();
  try {
    return await sendRequest();
  } catch (error) {
    const isUnconfirmed =
      wasOnline && error instanceof BackendError && error.kind === 'unreachable';
    throw isUnconfirmed ? new UnconfirmedRequestError(requestName) : error;
  }
}

/** Stores `change` as `unconfirmedChange` until its outcome is known, also across a restart. */
export async function trackAccountChange(
  change: AccountChange,
  sendRequest: () => Promise<void>,
): Promise<void> {
  const previousChange = usePendingRequests.getState().unconfirmedChange;
  void updatePendingRequests({ unconfirmedChange: change });
  try {
    await detectLostReply(change, sendRequest);
    await updatePendingRequests({ unconfirmedChange: null });
  } catch (error) {
    if (!(error instanceof UnconfirmedRequestError)) {
      await updatePendingRequests({ unconfirmedChange: previousChange });
    }
    throw error;
  }
}
