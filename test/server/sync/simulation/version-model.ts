/** The field of each kind that holds a version's unique marker. */
export const MARKER_FIELDS = {
  profile: 'placeLabel',
  conversation: 'title',
  message: 'text',
  saved: 'text',
};

/** Tracks what the users did, independently of the sync code, to derive the expected outcome. */
export class VersionModel {
  versions = new Map();
  lineagesById = new Map();

  /** Returns the marker of a new version of record `id`. `parentMarker` is absent for a new record. */
  addVersion(kind, id, parentMarker) {
    const lineage = parentMarker
      ? this.recordChange(id, parentMarker, 'edit')
      : { kind, restoreCount: 0 };
    const marker = `${kind}-${this.versions.size}`;
    this.versions.set(marker, { marker, lineage, changes: [] });
    this.lineagesById.set(id, lineage);
    return marker;
  }

  recordChange(id, marker, change) {
    const version = this.versions.get(marker);
    const lineage = this.findLineage(id, marker);
    this.lineagesById.set(id, lineage);
    version?.changes.push(change);
    lineage.hasDeletion ||= change === 'delete';
    lineage.hasConcurrentEdits ||= version?.changes.filter((other) => other === 'edit').length > 1;
    // A recovered conversation has a title that no user wrote, so it has no version here.
    lineage.wasRecovered ||= !version;
    return lineage;
  }

  findLineage(id, marker) {
    return this.versions.get(marker)?.lineage ?? this.lineagesById.get(id);
  }

  recordQuestion(id, marker) {
    this.findLineage(id, marker).hasQuestion = true;
  }

  recordRestore() {
    for (const lineage of new Set(this.lineagesById.values())) lineage.restoreCount += 1;
  }

  /** Versions that nobody changed. */
  listRequiredMarkers() {
    return this.listMarkers(
      ({ changes, lineage }) => changes.length === 0 && !hasAmbiguousTitle(lineage),
    );
  }

  /** Deleted or replaced versions. */
  listForbiddenMarkers() {
    return this.listMarkers(
      ({ changes, lineage }) =>
        changes.length > 0 && !hasAmbiguousTitle(lineage) && !allowsExtraCopy(lineage),
    );
  }

  /** Versions that must not exist twice. */
  listUniqueMarkers() {
    return this.listMarkers(({ lineage }) => !allowsExtraCopy(lineage));
  }

  listMarkers(predicate) {
    return [...this.versions.values()].filter(predicate).map(({ marker }) => marker);
  }
}

/** The order of arrival decides between two renames, and a question can undo a deletion. */
function hasAmbiguousTitle({ kind, hasConcurrentEdits, wasRecovered, hasQuestion, hasDeletion }) {
  return (
    kind === 'conversation' && (hasConcurrentEdits || wasRecovered || (hasQuestion && hasDeletion))
  );
}

/**
 * After a restore, one of two conflicting versions moves to a copy. A device that still has it under
 * the original id restores it there, if a deletion or another restore has removed the other version.
 */
function allowsExtraCopy({ kind, hasConcurrentEdits, hasDeletion, restoreCount }) {
  return (
    kind === 'profile' &&
    hasConcurrentEdits &&
    (restoreCount > 1 || (restoreCount === 1 && hasDeletion))
  );
}
