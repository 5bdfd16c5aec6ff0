import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { usePalette } from "@/hooks/use-theme";
import { RADII } from "@/lib/theme/tokens";
import { Button } from "./button";
import { useOverlay } from "./overlay-host";
import { Text } from "./text";

const DIALOG_STYLE = { borderRadius: RADII.sheet, borderWidth: 1, maxHeight: "90%" } as const;

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" by default. */
  cancelLabel?: string;
  isLoading?: boolean;
  /** For the second of two dialogs, so that a double tap on the first cannot confirm both. */
  isCancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something is deleted or discarded. It is open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isLoading, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  useOverlay();
  const borderColor = usePalette().border;
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={[DIALOG_STYLE, { borderColor }]}>
        <View role="alertdialog" aria-modal aria-label={title} className="shrink gap-5 px-6 pb-6">
          {/* Only the text scrolls, so the buttons stay in view under large text. */}
          <ScrollView bounces={false} persistentScrollbar contentContainerClassName="gap-2">
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text tone="mutedForeground">{message}</Text>
          </ScrollView>
          <View className={cx("gap-2", props.isCancelFirst && "flex-col-reverse")}>
            <Button
              variant="destructive"
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}
