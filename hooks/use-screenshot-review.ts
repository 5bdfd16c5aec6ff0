import type { UseQueryResult } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import type { PreparedImport } from "@/lib/import/prepared-import";
import { applyDraftCategories } from "@/lib/import/review-choices";
import { createDraftRows, type DraftRow, listConfirmedRows } from "@/lib/screenshot/draft-row";
import type { ParsedRow } from "@/lib/statement/parsed-row";
import { prepareImport } from "@/lib/use-cases/prepare-import";
import { useAppSelector } from "@/store/store";
import { useUseCaseContext } from "./use-database";
import { useImportSave } from "./use-import-save";
import type { ReviewedScreenshot } from "./use-import-screenshot";
import { useImportTask } from "./use-import-task";
import { useScreenshotPreview } from "./use-screenshot-preview";
import { useToday } from "./use-today";

type ScreenshotReview = {
  drafts: DraftRow[];
  confirmedRows: ParsedRow[];
  previewQuery: UseQueryResult<PreparedImport>;
  importConfirmedRows: () => Promise<void>;
};

/** The Review step of a screenshot import. */
export function useScreenshotReview(reviewed: ReviewedScreenshot): ScreenshotReview {
  const { image, account, rows } = reviewed;
  const context = useUseCaseContext();
  const { runTask } = useImportTask();
  const saveImport = useImportSave();
  const { editedValues, confirmedLineNumbers } = useAppSelector((state) => state.importWizard);
  const drafts = createDraftRows(rows, {
    editedValues,
    confirmedLineNumbers,
    today: useToday(),
    decimalSeparator: getLocales()[0].decimalSeparator ?? ".",
  });
  const confirmedRows = listConfirmedRows(drafts);
  const validRows = drafts.flatMap(({ parsedRow }) => parsedRow ?? []);
  const previewQuery = useScreenshotPreview(account, validRows);

  async function importConfirmedRows(): Promise<void> {
    // Prepared again without the other rows, which would count in the occurrence indexes.
    const prepared = await runTask("checking", (task) =>
      prepareImport(context, { account, source: "screenshot", rows: confirmedRows }, task),
    );
    if (!prepared) return;
    saveImport({
      account,
      rows: applyDraftCategories(prepared, drafts),
      source: "screenshot",
      fileName: image.name,
      rowsTotal: drafts.length,
      rowsDuplicate: 0,
      rowsError: drafts.length - validRows.length,
    });
  }

  return { drafts, confirmedRows, previewQuery, importConfirmedRows };
}
