import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSwipeHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playWarningHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}
