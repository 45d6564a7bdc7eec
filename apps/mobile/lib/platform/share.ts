import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** `copied` leaves no trace on the screen, so the caller says so. */
type Outcome = 'offered' | 'copied';

export async function shareText(text: string): Promise<Outcome> {
  await Share.share({ message: text });
  return 'offered';
}

/** For text too long for a message. */
export async function shareTextFile(text: string, fileName: string): Promise<Outcome> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
  return 'offered';
}
