import * as Haptics from 'expo-haptics';

// A phone with no motor rejects; the tap itself has still worked.
const quietly = (vibrate) => () => {
  vibrate().catch(() => {});
};

export const touch = {
  tap: quietly(async () => Haptics.selectionAsync()),
  firm: quietly(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: quietly(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: quietly(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
