import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A drink is saved whether or not the device can buzz, so a failure here is dropped. */
export function buzzSaved(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
