import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** Haptics are optional: a device without the hardware rejects the call. */
const ignoreFailure = (): void => undefined;

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreFailure);
}
