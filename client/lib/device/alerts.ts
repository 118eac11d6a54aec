import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../i18n';
import type { Alerts } from '../services';

const CHANNEL = 'rest';

async function clear(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

async function schedule(date: number): Promise<void> {
  await clear();
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL, {
      name: t('rest.channel'),
      importance: AndroidImportance.HIGH,
    });
  }
  const known = await getPermissionsAsync();
  // Android reports "denied" even before it has asked, so the status says nothing.
  const { granted } = !known.granted && known.canAskAgain ? await requestPermissionsAsync() : known;
  if (!granted || date <= Date.now()) return;
  // With no handler set, it shows only in the background. In front, the app chimes instead.
  await scheduleNotificationAsync({
    content: { title: t('rest.over'), body: t('rest.next'), sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
}

let latest = Promise.resolve();

/** One at a time, or a quick Skip could overtake the alert that it is meant to cancel. */
function inTurn(job: () => Promise<void>): Promise<void> {
  return (latest = latest.then(job, job));
}

export const alerts: Alerts = {
  scheduleRestEnd: (time) => inTurn(() => schedule(time)),
  clear: () => inTurn(clear),
};
