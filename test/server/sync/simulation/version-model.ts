/** The field of each simulated kind that holds a version's unique marker. */
export const MARKER_FIELDS = {
  profile: 'placeLabel',
  conversation: 'title',
  message: 'text',
  saved: 'text',
};

/** Tracks what the users did, independently of the sync code, to derive the expected outcome. */
export class VersionModel {
  versions = new Map();
  /** For each record id, the markers that each deletion of it removed from its device. */
  deletionsById = new Map();

  /** Returns the marker of a new version of `content`. `parentMarker` is absent for a new record. */
  addVersion(kind, { id, conversationId }, parentMarker) {
    const marker = `${kind}-${this.versions.size}`;
    // A recovered conversation can have a title that no user wrote, which has no version here.
    const parent = this.versions.get(parentMarker);
    const ids = new Set([id]);
    const version = { marker, kind, id, ids, conversationId, parent, edits: [], restoreCount: 0 };
    parent?.edits.push(version);
    this.versions.set(marker, version);
    return marker;
  }

  /** `records` are all that one action removed, children included. */
  recordDeletion(records) {
    const markers = records.map(({ marker }) => marker);
    for (const { content } of records) {
      this.deletionsById.set(content.id, [...this.listDeletions(content.id), markers]);
    }
  }

  recordRestore() {
    for (const version of this.versions.values()) version.restoreCount += 1;
  }

  /** Notes the id under which a device holds each version. A conflict copy has a second one. */
  observeIds(records) {
    for (const { marker, content } of records) this.versions.get(marker)?.ids.add(content.id);
  }

  listDeletions(id) {
    return this.deletionsById.get(id) ?? [];
  }

  isDeleted({ marker, ids }) {
    return [...ids].some((id) => this.listDeletions(id).flat().includes(marker));
  }

  /** True if one of the deleting devices had not seen one of the conversation's messages. */
  isRecoverable(conversationId) {
    const messages = [...this.versions.values()].filter(
      (version) => version.conversationId === conversationId,
    );
    return this.listDeletions(conversationId).some((deletedMarkers) =>
      messages.some(({ marker }) => !deletedMarkers.includes(marker)),
    );
  }

  /**
   * The case in docs/sync.md. `version` predates a restore, and it or a later edit of it moved to a
   * copy. The original was deleted, or the server was restored again.
   */
  allowsExtraCopy(version) {
    const hasDeletedOriginal = [...version.ids].some((id) => this.deletionsById.has(id));
    return (
      followsFork(version) &&
      hasMovedToCopy(version) &&
      version.restoreCount >= (hasDeletedOriginal ? 1 : 2)
    );
  }

  findVersionViolations(records) {
    const countMarker = (marker) => records.filter((record) => record.marker === marker).length;
    return [...this.versions.values()].flatMap((version) => {
      if (version.kind === 'conversation') return [];
      const expectedCount = version.edits.length > 0 || this.isDeleted(version) ? 0 : 1;
      const extraCount = countMarker(version.marker) - expectedCount;
      if (extraCount === 0 || (extraCount === 1 && this.allowsExtraCopy(version))) return [];
      return [`${version.marker} exists ${expectedCount + extraCount} times, not ${expectedCount}`];
    });
  }

  findConversationViolation(id, records) {
    const title = records.find(({ content }) => content.id === id)?.marker;
    const isDeleted = this.deletionsById.has(id);
    if (title === undefined) {
      const hasMessages = records.some(({ content }) => content.conversationId === id);
      return isDeleted && !hasMessages ? null : 'is missing';
    }
    if (isDeleted) return this.isRecoverable(id) ? null : 'survived its deletion';
    // The order of arrival decides between concurrent renames, so any unreplaced title is right.
    return this.versions.get(title)?.edits.length === 0 ? null : `has the replaced title ${title}`;
  }

  /** Describes each difference between `records` and the expected outcome. */
  findViolations(records) {
    const conversationIds = [...this.versions.values()]
      .filter(({ kind }) => kind === 'conversation')
      .map(({ id }) => id);
    const conversationViolations = [...new Set(conversationIds)].flatMap((id) => {
      const violation = this.findConversationViolation(id, records);
      return violation ? [`conversation ${id} ${violation}`] : [];
    });
    return [...this.findVersionViolations(records), ...conversationViolations];
  }
}

/** True if an ancestor of the version was edited on two devices. */
function followsFork({ parent }) {
  return parent !== undefined && (parent.edits.length > 1 || followsFork(parent));
}

function hasMovedToCopy({ ids, edits }) {
  return ids.size > 1 || edits.some(hasMovedToCopy);
}
