import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 7000;

export type ToastAction = { label: string; onPress: () => void };

type ToastOptions = { type?: "success" | "error"; action?: ToastAction };

/** Shows `message` above the tab bar and announces it to screen readers. */
export function showToast(message: string, { type = "success", action }: ToastOptions = {}): void {
  const visibilityTime = action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
