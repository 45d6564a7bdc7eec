import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { SHARED_FOLDER } from './cached-files';

/** `copied` leaves no trace on the screen, so the caller says so. */
type Outcome = 'offered' | 'copied';

export async function shareText(text: string): Promise<Outcome> {
  await Share.share({ message: text });
  return 'offered';
}

/** For text too long for a message. The file stays until the session ends, as the other app may read it late. */
export async function shareTextFile(text: string, fileName: string): Promise<Outcome> {
  const file = new File(Paths.cache, SHARED_FOLDER, fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
  return 'offered';
}
