export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was built');
  return url.replace(/\/+$/, '');
}
