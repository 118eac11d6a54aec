import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { apiAddress } from '../api/address';
import { createHttp } from '../api/http';
import { failureText } from '../failureText';
import { alerts } from './alerts';
import { pickPhoto } from './pickPhoto';
import { readText } from './workingFile';

beforeEach(() => jest.clearAllMocks());

it.each([
  ['iOS before it has asked', { status: 'undetermined', granted: false, canAskAgain: true }, 1, 1],
  ['Android before it has asked', { status: 'denied', granted: false, canAskAgain: true }, 1, 1],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 0, 0],
  ['consent', { status: 'granted', granted: true, canAskAgain: true }, 0, 1],
])('asks for and schedules the rest alert as befits %s', async (_, known, asked, scheduled) => {
  getPermissionsAsync.mockResolvedValue(known);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await alerts.scheduleRestEnd(Date.now() + 600_000);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(asked);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(scheduled);
});

it('treats an old Android’s refusal of storage as a refusal of the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await pickPhoto('camera')).toBe('cameraDenied');
  launchCameraAsync.mockRejectedValueOnce(new Error('No camera'));
  await expect(pickPhoto('camera')).rejects.toThrow('No camera');
});

it('reads the figures of a file that is not UTF-8', async () => {
  const file = new File(Paths.cache, 'latin-1.csv');
  file.write(Uint8Array.from('caf\xe9,80.5', (letter) => letter.charCodeAt(0)));
  expect(await readText(file.uri)).toBe('caf\ufffd,80.5');
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));
  afterEach(() => {
    jest.restoreAllMocks();
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  it('uses an HTTPS address', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://tracker.example';
    expect(apiAddress()).toBe('https://tracker.example');
  });

  it.each(['', 'http://tracker.example'])('has no server at "%s", and says so', async (url) => {
    process.env.EXPO_PUBLIC_API_URL = url;
    expect(apiAddress()).toBeNull();
    const failure = await createHttp(null)('POST', '/auth/code').catch(failureText);
    expect(failure).toContain('built without a server');
  });
});
