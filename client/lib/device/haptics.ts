import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Some devices can't vibrate, which is no reason to interrupt anyone.
const ignore = (): void => undefined;

export const haptics = {
  select: (): void => void selectionAsync().catch(ignore),
  succeed: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
