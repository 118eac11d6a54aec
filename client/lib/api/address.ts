import Constants from 'expo-constants';

/** The configured server, or in development the computer that serves the app. */
export function apiAddress(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '4000';
  return process.env.EXPO_PUBLIC_API_URL || `http://${host}:${port}`;
}
