import { router } from "expo-router";
import { TextInput } from "react-native";
import { emulateFontScale } from "./emulate-font-scale";

declare global {
  /** Lets a browser test open a route without a page load. */
  var previewRouter: typeof router;
}

const PREVIEW_STYLES = [
  "input:focus, textarea:focus { outline: none }",
  // Yoga lets a text shrink below its longest word.
  ":where(div) { min-width: 0 }",
  "* { scrollbar-width: none }",
  // The web stack hides a covered screen with display: none, which resets its lists' scroll position.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
];

/** Paper and the bottom sheet log these in every browser. They do not apply to a phone. */
const BROWSER_ONLY_WARNINGS = [
  "Animated: `useNativeDriver` is not supported",
  "could not find scrollable ref!",
];

function filterBrowserOnlyWarnings(): void {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    const isBrowserOnly = BROWSER_ONLY_WARNINGS.some((prefix) =>
      String(message).startsWith(prefix),
    );
    if (!isBrowserOnly) logWarning(message, ...details);
  };
}

/** Makes react-native-web behave like a phone where the app depends on it. */
export function prepareBrowser(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement("style");
  style.textContent = PREVIEW_STYLES.join("\n");
  document.head.append(style);
  filterBrowserOnlyWarnings();

  globalThis.previewRouter = router;
  const fontScale = new URLSearchParams(location.search).get("fontScale");
  if (fontScale) emulateFontScale(Number(fontScale));
}
