import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';

export function createExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}
