import type {
  ChatRequest,
  ChatStatus,
  ReplyReport,
  ReplyResult,
  ReplyStreamOptions,
} from '@/lib/contract/chat';
import type { ChatFailureReason } from '@/lib/contract/chat-failures';

export class ChatError extends Error {
  readonly reason: ChatFailureReason;

  constructor(reason: ChatFailureReason) {
    super(`Chat request failed with reason ${reason}`);
    this.reason = reason;
  }
}

/** `token` is the session token, or null for a guest. It only selects the limits that apply. */
export interface ChatService {
  /** Rejects with a BackendError. */
  getStatus(token: string | null): Promise<ChatStatus>;
  /** Resolves only for a finished reply. Any failure rejects with a ChatError. */
  streamReply(
    token: string | null,
    request: ChatRequest,
    options: ReplyStreamOptions,
  ): Promise<ReplyResult>;
  /** Rejects with a BackendError. */
  reportReply(token: string | null, report: ReplyReport): Promise<void>;
}
