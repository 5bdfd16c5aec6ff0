import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** While the caller is mounted, screen readers cannot reach the screen behind it. */
export function useOverlay(): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
}

/**
 * Where sheets and dialogs render, dialogs on top. A modal route needs its own, because on iOS a
 * native modal covers everything that the root's host draws.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <OverlayCountContext value={setOverlayCount}>
        <Portal.Host>
          <BottomSheetModalProvider>
            <View
              className="flex-1"
              collapsable={false}
              accessibilityElementsHidden={isCovered}
              importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
            >
              {children}
            </View>
          </BottomSheetModalProvider>
        </Portal.Host>
      </OverlayCountContext>
    </GestureHandlerRootView>
  );
}
