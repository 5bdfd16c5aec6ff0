import { TextInput } from "react-native";

/** Makes react-native-web behave like a phone where the app depends on it. */
export function prepareBrowser(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
  TextInput.State.currentlyFocusedInput ??= () => document.activeElement as never;

  const style = document.createElement("style");
  style.textContent = "input:focus, textarea:focus { outline: none } * { scrollbar-width: none }";
  document.head.append(style);
}
