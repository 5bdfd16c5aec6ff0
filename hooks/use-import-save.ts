import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import type { Task } from "@/lib/tasks/task";
import { showToast } from "@/lib/toast";
import { type ImportBatchInput, saveImportBatch } from "@/lib/use-cases/save-import-batch";
import { importCompleted } from "@/store/overview-slice";
import { useUseCase } from "./use-database";
import { useImportTask } from "./use-import-task";

type SaveInput = { batch: ImportBatchInput; task: Task };

/** The last step of every source: stores a batch once, then opens Overview on its latest month. */
export function useImportSave(): (batch: ImportBatchInput) => void {
  const { t } = useTranslation();
  const { runTask } = useImportTask();
  const dispatch = useDispatch();
  // The button can still be pressed while the wizard slides away.
  const isSavedRef = useRef(false);
  const { mutateAsync } = useUseCase(
    (context, { batch, task }: SaveInput) => saveImportBatch(context, batch, task),
    {
      onSuccess({ addedCount, latestMonth }) {
        isSavedRef.current = true;
        dispatch(importCompleted(latestMonth));
        router.dismissTo("/");
        showToast(t("import.imported", { count: addedCount }));
      },
      // `runTask` shows the failure inline; on iOS a toast would be hidden behind the modal.
      onError: () => undefined,
    },
  );
  return (batch) => {
    if (!isSavedRef.current) void runTask("saving", (task) => mutateAsync({ batch, task }));
  };
}
