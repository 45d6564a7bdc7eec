import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'wontak.session';

export const sessionToken = {
  read: () => getItemAsync(KEY),
  write: (token: string) => setItemAsync(KEY, token),
  clear: () => deleteItemAsync(KEY),
};
