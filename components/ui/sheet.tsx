import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackHandler } from "@/hooks/use-back-handler";
import { usePalette } from "@/hooks/use-theme";
import { RADII } from "@/lib/theme/tokens";
import { hideToast } from "@/lib/toast";
import { IconButton } from "./icon-button";
import { useOverlay } from "./overlay-host";
import { Text } from "./text";

const TOP_GAP = 24;

/** Text inputs inside a sheet have to tell it about the keyboard. */
export const IsInSheetContext = createContext(false);

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { card } = usePalette();
  const corners = { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet };
  return <View style={[style, corners, { backgroundColor: card }]} />;
}

function SheetHandle(): ReactNode {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-chart-inactive" />;
}

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Runs when the opening animation ends, which is the time to focus an input. */
  onOpen?: () => void;
  /** Keeps the sheet at full height, for content that changes as the user searches. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`.
 * Each opening mounts a new sheet, because dismissing a hidden BottomSheetModal disables it.
 * The content renders at the nearest `OverlayHost` and sees no context provided below that.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { title, onClose, onOpen, isFullHeight = false, children } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const hasAnimatedRef = useRef(false);
  useOverlay();
  // The library leaves a sheet on screen that unmounts before its opening animation starts.
  useBackHandler(() => hasAnimatedRef.current && onClose());

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    // A toast would cover the sheet's main button.
    hideToast();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the end of the closing animation that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
      onAnimate={() => {
        hasAnimatedRef.current = true;
      }}
      onChange={(index) => index === 0 && onOpen?.()}
      stackBehavior="push"
      topInset={top + TOP_GAP}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? ["100%"] : undefined}
      maxDynamicContentSize={height - top - TOP_GAP}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the whole sheet is one accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="-mb-1 -mr-3 flex-row items-center pt-1">
            <Text role="heading" variant="section" maxFontSizeMultiplier={1.6} className="flex-1">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t("common.close")}
              size={20}
              tone="mutedForeground"
              onPress={onClose}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
