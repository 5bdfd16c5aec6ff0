import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { listAccounts } from "@/lib/db/accounts";
import type { Account } from "@/lib/db/schema/accounts";
import { groupLines } from "@/lib/screenshot/group-lines";
import type { RecognisedLine } from "@/lib/screenshot/recognised-line";
import type { ScreenshotRow } from "@/lib/screenshot/screenshot-row";
import type { PickedImage } from "@/lib/services/app-services";
import type { Task } from "@/lib/tasks/task";
import { sourceOpened, stepOpened } from "@/store/import-wizard-slice";
import { useAppSelector } from "@/store/store";
import { useBaseCurrency } from "./use-base-currency";
import { useUseCaseContext } from "./use-database";
import { useImportTask } from "./use-import-task";
import { useServices } from "./use-services";
import { useToday } from "./use-today";

export type ScreenshotFailure = "unrecognised" | "refused";

type OpenedScreenshot = { image: PickedImage; lines: RecognisedLine[] };

export type ReviewedScreenshot = { image: PickedImage; account: Account; rows: ScreenshotRow[] };

type ImportScreenshot = {
  screenshot: OpenedScreenshot | null;
  reviewed: ReviewedScreenshot | null;
  failure: ScreenshotFailure | null;
  chooseScreenshot: () => Promise<void>;
  clearFailure: () => void;
  openReview: (screenshot: OpenedScreenshot, account: Account) => void;
};

/** A copy that cannot be deleted now is deleted at the next launch. */
const ignoreFailure = (): undefined => undefined;

/** Deletes the picker's copy when the wizard closes or returns to Source, before another pick. */
function useImageCleanup(): void {
  const { deletePickerCopies } = useServices();
  const isImageInUse = useAppSelector((state) => state.importWizard.source === "screenshot");
  useEffect(() => {
    if (isImageInUse) return () => void deletePickerCopies().catch(ignoreFailure);
  }, [isImageInUse, deletePickerCopies]);
}

/** The Source and Account steps of a screenshot import. */
export function useImportScreenshot(): ImportScreenshot {
  const [screenshot, setScreenshot] = useState<OpenedScreenshot | null>(null);
  const [reviewed, setReviewed] = useState<ReviewedScreenshot | null>(null);
  const [failure, setFailure] = useState<ScreenshotFailure | null>(null);
  const { runTask } = useImportTask();
  const { pickImage, recogniseText, deletePickerCopies } = useServices();
  const { database } = useUseCaseContext();
  const baseCurrency = useBaseCurrency();
  const today = useToday();
  const dispatch = useDispatch();
  useImageCleanup();

  /** Resolves to whether the image has rows and the wizard has moved on to Account. */
  async function openImage(image: PickedImage, task: Task): Promise<boolean> {
    // A recognition failure is shown in the same way as an image without text.
    const lines = await recogniseText(image.uri).catch(() => []);
    const accounts = await database.read(listAccounts);
    await task.checkpoint(1);
    const [firstRow] = groupLines(lines, { today, currency: baseCurrency });
    setFailure(firstRow ? null : "unrecognised");
    if (!firstRow) return false;
    setScreenshot({ image, lines });
    // A screenshot has no saved layout to name its account, so only a sole account is preselected.
    const accountId = (accounts.length === 1 && accounts[0]?.id) || null;
    dispatch(sourceOpened({ source: "screenshot", accountId, currency: firstRow.currency }));
    return true;
  }

  async function chooseScreenshot(): Promise<void> {
    const result = await runTask("picking", () => pickImage());
    if (!result) return;
    if (!result.ok && result.errorCode === "refused") setFailure("refused");
    const isOpened =
      result.ok && (await runTask("recognising", (task) => openImage(result.value, task)));
    if (!isOpened) await deletePickerCopies().catch(ignoreFailure);
  }

  const openReview: ImportScreenshot["openReview"] = ({ image, lines }, account) => {
    setReviewed({ image, account, rows: groupLines(lines, { today, currency: account.currency }) });
    dispatch(stepOpened("review"));
  };

  const clearFailure = (): void => setFailure(null);
  return { screenshot, reviewed, failure, chooseScreenshot, clearFailure, openReview };
}
