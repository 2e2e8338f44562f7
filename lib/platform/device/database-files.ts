import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

// expo-sqlite cannot rename a file, so a damaged one keeps its name and the app uses the next index.
const FILE_INDEX_KEY = 'taravali.database-index';
/** A browser has room for six SQLite files, which include the current one and its journal. */
const MAX_DAMAGED_FILE_COUNT = 3;
/** In a browser, `openDatabaseAsync` never settles if SQLite's worker fails to load. */
const OPEN_TIMEOUT_MS = 20_000;

async function readFileIndex(): Promise<number> {
  return Number(await AsyncStorage.getItem(FILE_INDEX_KEY)) || 0;
}

function getFileName(fileIndex: number): string {
  return fileIndex === 0 ? 'taravali.db' : `taravali-${fileIndex}.db`;
}

/** Deletes the files from index 0 to `lastIndex`. */
async function deleteFiles(lastIndex: number): Promise<void> {
  for (let fileIndex = 0; fileIndex <= lastIndex; fileIndex++) {
    // On a phone, deleting a missing file rejects. Opening creates it, and validates no content.
    const database = await openDatabaseAsync(getFileName(fileIndex));
    await database.closeAsync();
    await deleteDatabaseAsync(getFileName(fileIndex));
  }
}

export async function openCurrentFile(): Promise<SQLiteDatabase> {
  const fileName = getFileName(await readFileIndex());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Opening ${fileName} took more than ${OPEN_TIMEOUT_MS} ms`)),
      OPEN_TIMEOUT_MS,
    );
    openDatabaseAsync(fileName)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export async function archiveCurrentFile(): Promise<void> {
  const fileIndex = await readFileIndex();
  await deleteFiles(fileIndex - MAX_DAMAGED_FILE_COUNT);
  await AsyncStorage.setItem(FILE_INDEX_KEY, String(fileIndex + 1));
}

export async function deleteAllFiles(): Promise<void> {
  await deleteFiles(await readFileIndex());
  await AsyncStorage.removeItem(FILE_INDEX_KEY);
}
