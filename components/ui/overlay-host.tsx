import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";

/**
 * Where sheets and dialogs render, dialogs on top. A modal route needs its own, because on iOS a
 * native modal covers everything that the root's host draws.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Portal.Host>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </Portal.Host>
    </GestureHandlerRootView>
  );
}
