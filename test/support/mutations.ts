import { randomUUID } from 'node:crypto';

export function buildEdit(content, overrides = {}) {
  return {
    kind: 'profile',
    id: content.id,
    content,
    syncState: 'pending',
    baseRevision: 0,
    mutationId: randomUUID(),
    ...overrides,
  };
}

export function buildDeletion(content, overrides = {}) {
  return buildEdit(content, { content: null, syncState: 'deleted', ...overrides });
}
