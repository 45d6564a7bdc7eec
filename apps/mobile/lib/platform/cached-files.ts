import { Directory, Paths } from 'expo-file-system';

export const SHARED_FOLDER = 'shared';
/** Where expo-image-picker copies what the user picks. */
const PICKED_FOLDER = 'ImagePicker';

/** Shared transcripts and picked screenshots tell what the user holds. */
export function deleteCachedFiles() {
  for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
