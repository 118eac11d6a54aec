import Constants from 'expo-constants';

/**
 * The configured server, or in development the computer that serves the app. A release build talks
 * only over HTTPS, and without such an address it has no server.
 */
export function apiAddress(): string | null {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__) return configured?.startsWith('https://') ? configured : null;
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return configured || `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? '4000'}`;
}
