import type { ReplyResult, ReplyStreamOptions } from '@/lib/contract/chat';
import type { ReplyErrorReason } from '@/lib/contract/chat-failures';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** `message` is logged, so it must never contain text from a prompt or a provider's response. */
export class ProviderError extends Error {
  readonly reason: ReplyErrorReason;

  constructor(reason: ReplyErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export interface ProviderStreamOptions extends ReplyStreamOptions {
  /** Called for each chunk of reasoning, whose text is never passed on. */
  onReasoning: () => void;
}

export interface ChatProvider {
  name: string;
  model: string;
  /** Resolves only when the provider has finished the reply without refusing it. */
  streamReply(prompt: PromptMessage[], options: ProviderStreamOptions): Promise<ReplyResult>;
}
