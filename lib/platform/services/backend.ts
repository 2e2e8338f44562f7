import type {
  Attempt,
  ChangePasswordRequest,
  ConfirmResetRequest,
  DeleteAccountRequest,
  ResendRequest,
  ResetRequest,
  Session,
  SignInRequest,
  SignUpRequest,
  User,
  VerifyRequest,
} from '@/lib/contract/auth';
import type { ErrorCode, ErrorReply } from '@/lib/contract/errors';
import type { Place } from '@/lib/contract/places';
import type { Sponsor } from '@/lib/contract/sponsors';
import type { Mutation, PullReply, PushReply, SyncCollection } from '@/lib/contract/sync';

export type BackendFailureKind =
  /** No connection, a timeout, a server fault, or a reply that is not from this API. */
  | 'unreachable'
  /** The session token is no longer valid. */
  | 'unauthorized'
  /** This build has no server address. */
  | 'unconfigured'
  /** The server rejected the request; `code` gives the cause. */
  | 'refused';

export class BackendError extends Error {
  readonly kind: BackendFailureKind;
  readonly code: ErrorCode | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: BackendFailureKind, reply?: ErrorReply) {
    super(reply?.message ?? `Backend request failed: ${kind}`);
    this.name = 'BackendError';
    this.kind = kind;
    this.code = reply?.code;
    this.retryAfterSeconds = reply?.retryAfterSeconds;
  }
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof BackendError && error.kind === 'unauthorized';
}

/** The app's server, apart from chat. Every method rejects with a BackendError. */
export interface Backend {
  /** False in a build without a server address. */
  isConfigured: boolean;
  signUp(request: SignUpRequest): Promise<Attempt>;
  verifySignUp(request: VerifyRequest): Promise<Session>;
  /** Replaces the code of a sign-up or reset attempt. */
  resendCode(request: ResendRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<Session>;
  signOut(token: string): Promise<void>;
  requestPasswordReset(request: ResetRequest): Promise<Attempt>;
  /** Revokes every session and returns a new one. */
  confirmPasswordReset(request: ConfirmResetRequest): Promise<Session>;
  /** Revokes every session, `token` included, and returns a new one. */
  changePassword(token: string, request: ChangePasswordRequest): Promise<Session>;
  getUser(token: string): Promise<User>;
  deleteAccount(token: string, request: DeleteAccountRequest): Promise<void>;
  pullRecords(
    token: string,
    collection: SyncCollection,
    page: { cursor: string | null; limit?: number },
  ): Promise<PullReply>;
  pushRecords(token: string, collection: SyncCollection, records: Mutation[]): Promise<PushReply>;
  searchPlaces(
    query: string,
    options?: { region?: string; signal?: AbortSignal },
  ): Promise<Place[]>;
  getSponsors(): Promise<Sponsor[]>;
}
