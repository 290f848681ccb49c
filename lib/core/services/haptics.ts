import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  /** A step on a scale. */
  playTick(): void;
  /** A completed save. */
  playImpact(): void;
  /** An achievement or the end of a timer. */
  playSuccess(): void;
}

export const deviceHaptics: Haptics = {
  playTick: () => void ExpoHaptics.selectionAsync(),
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
