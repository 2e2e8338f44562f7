import type { BirthProfile, Conversation, Message, SavedItem } from '@/lib/contract/records';
import { reconcileBirthTime } from '@/lib/features/profiles/birth-time';

// Records with equal content keys count as one record. A key contains no id, so the copy that one
// import made is recognised by the next.

function serializeFields(fields: object): string {
  return JSON.stringify(fields, Object.keys(fields).sort());
}

export function getProfileKey({ id, updatedAt, ...fields }: BirthProfile): string {
  return serializeFields(reconcileBirthTime(fields));
}

/** Omits the fields that change when a conversation is merely continued. */
export function getConversationKey({ title, createdAt }: Conversation): string {
  return serializeFields({ title, createdAt });
}

/** `conversations` must contain the conversation of every message passed to the result. */
export function createMessageKeyGetter(
  conversations: Conversation[],
): (message: Message) => string {
  const conversationKeys = new Map(
    conversations.map((conversation) => [conversation.id, getConversationKey(conversation)]),
  );
  return ({ id, conversationId, ...fields }) =>
    serializeFields({ ...fields, conversation: conversationKeys.get(conversationId) });
}

/** Omits `savedAt`, because saving the same text twice makes one item. */
export function getSavedItemKey({ sourceType, title, text }: SavedItem): string {
  return serializeFields({ sourceType, title, text });
}
