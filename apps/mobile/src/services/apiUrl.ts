/** Returns the server's address without a trailing slash. Throws unless it uses HTTPS. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${JSON.stringify(value)}`);
  }
  return value.replace(/\/$/, '');
}
