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
    const lineage = parentMarker ? this.recordChange(id, parentMarker, 'edit') : { kind };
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
    // A recovered conversation has a title that no user wrote, so it has no version here.
    lineage.isForked ||=
      !version || (version.changes.length > 1 && version.changes.includes('edit'));
    return lineage;
  }

  findLineage(id, marker) {
    return this.versions.get(marker)?.lineage ?? this.lineagesById.get(id);
  }

  /** The restore erases the ids of `unconfirmedMutations`, so their repeats count as new edits. */
  recordRestore(unconfirmedMutations) {
    for (const lineage of this.lineagesById.values()) lineage.spansRestore = true;
    for (const { kind, id, content } of unconfirmedMutations) {
      if (content) this.findLineage(id, content[MARKER_FIELDS[kind]]).isForked = true;
    }
  }

  /** Versions that nobody changed. Of concurrent conversation titles only the last must survive. */
  listRequiredMarkers() {
    return [...this.versions.values()]
      .filter(({ changes, lineage }) => changes.length === 0 && !hasConcurrentTitles(lineage))
      .map(({ marker }) => marker);
  }

  /** Deleted or replaced versions. One that forked across a restore can survive as a conflict copy. */
  listForbiddenMarkers() {
    return [...this.versions.values()]
      .filter(({ changes, lineage }) => changes.length > 0 && !hasConcurrentTitles(lineage))
      .filter(({ lineage }) => !(lineage.isForked && lineage.spansRestore))
      .map(({ marker }) => marker);
  }
}

function hasConcurrentTitles({ kind, isForked }) {
  return kind === 'conversation' && isForked;
}
