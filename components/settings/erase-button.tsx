import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useEraseAllData } from "@/hooks/use-erase-all-data";

/** `transactionCount` is undefined while it loads or when it cannot be read. */
export function EraseButton({ transactionCount }: { transactionCount?: number }): ReactNode {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<"first" | "final" | null>(null);
  const { mutate: eraseAllData, isPending } = useEraseAllData();
  const closeDialog = (): void => setConfirmation(null);
  return (
    <>
      <Button
        variant="ghostDestructive"
        icon={Trash2}
        label={t("settings.erase.action")}
        onPress={() => setConfirmation("first")}
      />
      {confirmation === "first" && (
        <ConfirmDialog
          title={t("settings.erase.firstTitle")}
          message={
            transactionCount
              ? t("settings.erase.firstMessageWithCount", { count: transactionCount })
              : t("settings.erase.firstMessage")
          }
          confirmLabel={t("settings.erase.firstConfirm")}
          onConfirm={() => setConfirmation("final")}
          onCancel={closeDialog}
        />
      )}
      {confirmation === "final" && (
        <ConfirmDialog
          title={t("settings.erase.finalTitle")}
          message={t("settings.erase.finalMessage")}
          confirmLabel={t("settings.erase.finalConfirm")}
          cancelLabel={t("settings.erase.finalCancel")}
          isCancelFirst
          isLoading={isPending}
          onConfirm={() => eraseAllData()}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
