import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function playSelectionHaptic(): void {
  // On Android selectionAsync needs the VIBRATE permission, which the app does not request.
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  // A phone without a haptic engine is not an error.
  feedback.catch(() => undefined);
}
