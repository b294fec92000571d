/** The origin of the API: the page's own, on another port in development. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return new URL(configuredUrl).origin;

  const port = process.env.EXPO_PUBLIC_API_PORT;
  return port ? `${location.protocol}//${location.hostname}:${port}` : location.origin;
}

export function getWebAppUrl(): string {
  return location.origin;
}
