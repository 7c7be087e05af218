import * as Haptics from 'expo-haptics';

/** A light tick, for picking a value. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For a finished action, such as a logged set. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
