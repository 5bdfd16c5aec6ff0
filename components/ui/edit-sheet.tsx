import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "./banner";
import { Button } from "./button";
import { ConfirmDialog } from "./confirm-dialog";
import { Sheet } from "./sheet";

export type Deletion = {
  title: string;
  message: string;
  confirmLabel: string;
  isLoading: boolean;
  onConfirm: () => void;
};

type EditSheetProps = {
  title: string;
  hasChanges: boolean;
  saveStatus: "idle" | "pending" | "success" | "error";
  onSave: () => void;
  onOpen?: () => void;
  onClose: () => void;
  /** Adds a Delete button, which opens this confirmation. */
  deletion?: Deletion;
  children: ReactNode;
};

/**
 * A sheet around a small form. A confirmation replaces the sheet, which a swipe may already have
 * dismissed, so the form's state must live in the caller. A text input needs `form.Field` around
 * it: props cross the sheet's portal one render late, which moves the caret and drops characters.
 */
export function EditSheet(props: EditSheetProps): ReactNode {
  const { title, hasChanges, saveStatus, onSave, onOpen, onClose, deletion, children } = props;
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<"discard" | "delete" | null>(null);
  const resumeEditing = (): void => setConfirmation(null);

  if (confirmation === "discard") {
    return (
      <ConfirmDialog
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={onClose}
        onCancel={resumeEditing}
      />
    );
  }
  if (confirmation === "delete" && deletion) {
    return <ConfirmDialog {...deletion} onCancel={resumeEditing} />;
  }
  return (
    <Sheet
      title={title}
      onOpen={onOpen}
      onClose={hasChanges ? () => setConfirmation("discard") : onClose}
    >
      {children}
      {saveStatus === "error" && (
        <Banner icon={CircleAlert} tone="negative" message={t("common.saveFailed")} />
      )}
      <View className="flex-row gap-3 pt-1">
        {deletion && (
          <Button
            variant="ghostDestructive"
            label={t("common.delete")}
            onPress={() => setConfirmation("delete")}
            className="flex-1 bg-negative/[0.12]"
          />
        )}
        <Button
          label={t("common.save")}
          isLoading={saveStatus === "pending"}
          onPress={onSave}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
