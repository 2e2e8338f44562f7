import AsyncStorage from '@react-native-async-storage/async-storage';

/** In AsyncStorage while `deleteLocalData` runs. It remains only if the app is closed meanwhile. */
export const DELETION_MARKER_KEY = 'taravali.deletion-in-progress';

export async function wasDeletionInterrupted(): Promise<boolean> {
  return (await AsyncStorage.getItem(DELETION_MARKER_KEY)) !== null;
}
