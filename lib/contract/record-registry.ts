import type * as v from 'valibot';

import type { RECORD_SCHEMAS } from './records';

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordContent = { [Kind in RecordKind]: v.InferOutput<(typeof RECORD_SCHEMAS)[Kind]> };
export type AnyContent = RecordContent[RecordKind];

export interface Reference {
  parentKind: RecordKind;
  /** Whether the record is deleted with its parent. */
  onDelete: 'cascade' | 'keep';
  /** True if the field cannot be null. The record then has the same owner as its parent. */
  isRequired: boolean;
}

interface RecordDefinition<Content> {
  /** The sync endpoint. A new kind takes a new one, so that older apps never pull it. */
  collection: string;
  /** The key of the kind's list in the export file, and the first version that has the list. */
  exportList: { key: string; sinceVersion: number };
  references: Record<Extract<keyof Content, `${RecordKind}Id`>, Reference>;
  /** A field that holds an in-app path, which can contain record ids. */
  pathField?: keyof Content & string;
  /** The outcome of two concurrent edits. `keepBoth` stores one of them under a new id. */
  conflictPolicy: 'keepBoth' | 'lastWriteWins';
  creationTimeField: keyof Content & string;
  /** Two records that are equal in these fields are duplicates, whatever their ids. */
  selectKeyFields(content: Content): Partial<Content>;
  /** Names the record in a conflict notice. Null suppresses the notice. */
  getLabel(content: Content): string | null;
}

export const RECORD_REGISTRY: { [Kind in RecordKind]: RecordDefinition<RecordContent[Kind]> } = {
  profile: {
    collection: 'profiles',
    exportList: { key: 'profiles', sinceVersion: 1 },
    references: {},
    conflictPolicy: 'keepBoth',
    creationTimeField: 'createdAt',
    // Omits `markedAsMeAt`, so that marking one profile on two devices makes no copy.
    selectKeyFields: ({ id, updatedAt, markedAsMeAt, ...fields }) => fields,
    getLabel: ({ name }) => name,
  },
  conversation: {
    collection: 'conversations',
    exportList: { key: 'conversations', sinceVersion: 1 },
    references: { profileId: { parentKind: 'profile', onDelete: 'cascade', isRequired: false } },
    conflictPolicy: 'lastWriteWins',
    creationTimeField: 'createdAt',
    // The other fields change when the conversation is continued.
    selectKeyFields: ({ title, createdAt }) => ({ title, createdAt }),
    getLabel: ({ title }) => title,
  },
  message: {
    collection: 'conversations',
    exportList: { key: 'messages', sinceVersion: 1 },
    references: {
      conversationId: { parentKind: 'conversation', onDelete: 'cascade', isRequired: true },
    },
    conflictPolicy: 'lastWriteWins',
    creationTimeField: 'createdAt',
    selectKeyFields: ({ conversationId, role, text, createdAt }) => ({
      conversationId,
      role,
      text,
      createdAt,
    }),
    // The notice about its conversation covers it.
    getLabel: () => null,
  },
  saved: {
    collection: 'saved',
    exportList: { key: 'savedItems', sinceVersion: 1 },
    references: {},
    pathField: 'refId',
    conflictPolicy: 'lastWriteWins',
    creationTimeField: 'savedAt',
    // Omits `savedAt`, because saving the same text twice makes one item.
    selectKeyFields: ({ sourceType, title, text }) => ({ sourceType, title, text }),
    getLabel: ({ title }) => title,
  },
  answer: {
    collection: 'journal',
    exportList: { key: 'answers', sinceVersion: 2 },
    references: {},
    pathField: 'refId',
    conflictPolicy: 'keepBoth',
    creationTimeField: 'createdAt',
    selectKeyFields: ({ question, text, createdAt }) => ({ question, text, createdAt }),
    getLabel: ({ question }) => question,
  },
  lifeEvent: {
    collection: 'journal',
    exportList: { key: 'lifeEvents', sinceVersion: 2 },
    references: { profileId: { parentKind: 'profile', onDelete: 'cascade', isRequired: false } },
    conflictPolicy: 'keepBoth',
    creationTimeField: 'createdAt',
    selectKeyFields: ({ id, updatedAt, ...fields }) => fields,
    getLabel: ({ title }) => title,
  },
  birthday: {
    collection: 'family',
    exportList: { key: 'birthdays', sinceVersion: 2 },
    references: { profileId: { parentKind: 'profile', onDelete: 'cascade', isRequired: true } },
    conflictPolicy: 'lastWriteWins',
    creationTimeField: 'createdAt',
    selectKeyFields: ({ profileId }) => ({ profileId }),
    getLabel: () => null,
  },
  anniversary: {
    collection: 'family',
    exportList: { key: 'anniversaries', sinceVersion: 2 },
    references: {},
    conflictPolicy: 'keepBoth',
    creationTimeField: 'createdAt',
    selectKeyFields: ({ name, occasion, origin }) => ({ name, occasion, origin }),
    getLabel: ({ name }) => name,
  },
};

/** In the order of RECORD_REGISTRY, which must list parents before their children. */
export const RECORD_KINDS = Object.keys(RECORD_REGISTRY) as RecordKind[];

export function mapRecordKinds<Value>(
  getValue: (kind: RecordKind) => Value,
): Record<RecordKind, Value> {
  const entries = RECORD_KINDS.map((kind) => [kind, getValue(kind)]);
  return Object.fromEntries(entries);
}
