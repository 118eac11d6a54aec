/* global jest */

// The libraries' own stand-ins for their native code.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => {
  const player = { play: jest.fn(), pause: jest.fn() };
  const useVideoPlayer = (source, setUp) => (setUp(Object.assign(player, { source })), player);
  return { player, useVideoPlayer, VideoView: () => null };
});

// Only Metro can bundle a whole folder.
jest.mock('../lib/exercisePictures', () => ({
  clipOf: (animationAsset) => animationAsset,
  thumbnailOf: (exerciseId) => ({ uri: exerciseId }),
}));

// Hermes lacks it, so on a phone i18next falls back to its own rule of one and other.
delete Intl.PluralRules;
