import * as v from 'valibot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { replaceIdsInValue, type IdMap } from '@/lib/contract/id-map';
import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  parseFields,
  type FieldValues,
  type PersistedFields,
} from '@/lib/platform/storage/persisted-fields';

/** The guest's key among the owners. An account's key is its uid. */
export const GUEST_OWNER = 'guest';

/** One owner's values of the personal fields, by store name. */
const storedSnapshot = v.record(v.string(), v.unknown());
type Snapshot = v.InferOutput<typeof storedSnapshot>;

const ARCHIVE_FIELDS = { snapshots: defineField(v.record(v.string(), storedSnapshot), {}) };

/** The stores hold the current owner's values. The archive holds those of every other owner. */
const archive = createStore<FieldValues<typeof ARCHIVE_FIELDS>>()(
  persist(
    () => ({ snapshots: {} }),
    createPersistOptions('taravali.personal-state', ARCHIVE_FIELDS),
  ),
);

interface PersonalStore<Fields extends PersistedFields = PersistedFields> {
  getState(): FieldValues<Fields>;
  setState(values: FieldValues<Fields>): unknown;
}

interface Registration<Fields extends PersistedFields = PersistedFields> {
  store: PersonalStore<NoInfer<Fields>>;
  fields: Fields;
  /** Adds the guest's typed text to the store before `adoptGuestState` deletes the guest's values. */
  adoptGuestValues?(values: FieldValues<NoInfer<Fields>>): unknown;
  /** Merges the values of keys that `newIds` makes equal. The default keeps only the last. */
  replaceIds?(values: FieldValues<NoInfer<Fields>>, newIds: IdMap): FieldValues<NoInfer<Fields>>;
}

const personalStores = new Map<string, Registration>();

/**
 * Gives each owner their own values of `fields`. Register the store during start-up, or it would
 * miss a change of owner. `name` is stored, so never change it.
 */
export function registerPersonalState<Fields extends PersistedFields>(
  name: string,
  registration: Registration<Fields>,
): void {
  personalStores.set(name, registration);
}

function readSnapshot(): Snapshot {
  const entries = [...personalStores].map(([name, { store, fields }]) => [
    name,
    parseFields(fields, store.getState()),
  ]);
  return Object.fromEntries(entries);
}

/** A field that is missing or invalid in `snapshot` takes its initial value. */
async function writeSnapshot(snapshot: Snapshot): Promise<void> {
  const writes = [...personalStores].map(([name, { store, fields }]) =>
    store.setState(parseFields(fields, snapshot[name])),
  );
  await Promise.all(writes);
}

export async function restorePersonalState(): Promise<void> {
  await archive.persist.rehydrate();
}

/**
 * Changes the stores synchronously, and resolves once they are persisted. An account that is new on
 * this device starts with a copy of the guest's values, as it also sees the guest's records.
 */
export async function switchPersonalState(previousOwner: string, nextOwner: string): Promise<void> {
  const { [nextOwner]: nextSnapshot, ...snapshots } = {
    ...archive.getState().snapshots,
    [previousOwner]: readSnapshot(),
  };
  await Promise.all([
    archive.setState({ snapshots }),
    writeSnapshot(nextSnapshot ?? snapshots[GUEST_OWNER] ?? {}),
  ]);
}

/** Deletes the values of an owner other than the current one. */
export async function discardPersonalState(owner: string): Promise<void> {
  const { [owner]: discarded, ...snapshots } = archive.getState().snapshots;
  await archive.setState({ snapshots });
}

/** Moves the guest's archived drafts to the stores, and deletes the guest's other archived values. */
export async function adoptGuestState(): Promise<void> {
  const snapshot = archive.getState().snapshots[GUEST_OWNER] ?? {};
  for (const [name, { fields, adoptGuestValues }] of personalStores) {
    await adoptGuestValues?.(parseFields(fields, snapshot[name]));
  }
  await discardPersonalState(GUEST_OWNER);
}

/** Deletes the values of every owner. */
export async function resetPersonalState(): Promise<void> {
  await Promise.all([archive.setState({ snapshots: {} }), writeSnapshot({})]);
}

/** Keeps the current owner's values, such as the active profile, pointing at the same records. */
export function replacePersonalIds(newIds: IdMap): Promise<void> {
  const entries = [...personalStores].map(
    ([name, { store, fields, replaceIds = replaceIdsInValue }]) => [
      name,
      replaceIds(parseFields(fields, store.getState()), newIds),
    ],
  );
  return writeSnapshot(Object.fromEntries(entries));
}
