/** The configured server, or the one that served this page. */
export function apiAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const port = process.env.EXPO_PUBLIC_API_PORT;
  return __DEV__ && port ? `http://${location.hostname}:${port}` : location.origin;
}
