import { createContext, useEffect, useRef, useState } from "react";
import type { ReadErrorCode } from "@/lib/statement/statement-table";
import { createTask, type Task, TaskCancelledError } from "@/lib/tasks/task";
import { useRequiredContext } from "./use-required-context";

/** Each activity but `picking`, which the system's picker covers, has a label in import.json. */
type ImportActivity = "picking" | "reading" | "recognising" | "checking" | "saving";

/** The i18n key of a message that the wizard shows inline. */
type ImportErrorKey =
  | `statement.readErrors.${ReadErrorCode}`
  | `import.errors.${"unreadable" | "checkFailed" | "saveFailed"}`;

const FAILURE_KEYS: Record<ImportActivity, ImportErrorKey> = {
  picking: "import.errors.unreadable",
  reading: "import.errors.unreadable",
  recognising: "import.errors.unreadable",
  checking: "import.errors.checkFailed",
  saving: "import.errors.saveFailed",
};

type ImportTask = {
  /** Null while nothing runs. `fraction` is from 0 to 1. */
  progress: { activity: ImportActivity; fraction: number } | null;
  errorKey: ImportErrorKey | null;
  /**
   * Resolves to the value of `work`, or to undefined when it throws, is cancelled, or does not
   * start because other work is running, as on a double tap.
   */
  runTask: <Value>(
    activity: ImportActivity,
    work: (task: Task) => Promise<Value>,
  ) => Promise<Value | undefined>;
  cancelTask: () => void;
  setErrorKey: (errorKey: ImportErrorKey | null) => void;
};

export const ImportTaskContext = createContext<ImportTask | null>(null);

/** Runs the wizard's long work, one piece at a time, with progress and cancellation. */
export function useImportTask(): ImportTask {
  return useRequiredContext(ImportTaskContext, "ImportTaskContext");
}

/** The value of `ImportTaskContext`. Unmounting cancels the running work. */
export function useImportTaskState(): ImportTask {
  const [progress, setProgress] = useState<ImportTask["progress"]>(null);
  const [errorKey, setErrorKey] = useState<ImportErrorKey | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: ImportTask["runTask"] = async (activity, work) => {
    if (controllerRef.current) return undefined;
    const controller = new AbortController();
    controllerRef.current = controller;
    const onProgress = (fraction: number): void => setProgress({ activity, fraction });
    setErrorKey(null);
    onProgress(0);
    // Lets the progress card mount before `work` can block the thread, as SheetJS does.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const value = await work(createTask({ signal: controller.signal, onProgress })).catch(
      (error: unknown) => {
        if (!(error instanceof TaskCancelledError)) setErrorKey(FAILURE_KEYS[activity]);
        return undefined;
      },
    );
    controllerRef.current = null;
    setProgress(null);
    return value;
  };

  const cancelTask = (): void => controllerRef.current?.abort();
  return { progress, errorKey, runTask, cancelTask, setErrorKey };
}
