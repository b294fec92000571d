import Constants from 'expo-constants';

/** The origin of the API. In development it runs on the computer that serves the bundle. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return new URL(configuredUrl).origin;

  const port = process.env.EXPO_PUBLIC_API_PORT;
  const hostUri = Constants.expoConfig?.hostUri;
  if (!port || !hostUri) throw new Error('EXPO_PUBLIC_API_URL was not set at build time');
  return `http://${new URL(`http://${hostUri}`).hostname}:${port}`;
}

/** The origin of shared links: the production server also serves the browser app. */
export function getWebAppUrl(): string {
  return getServerUrl();
}
