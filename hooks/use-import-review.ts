import { useState } from "react";
import { useDispatch } from "react-redux";
import { countBatchRows } from "@/lib/import/count-batch-rows";
import { createSavedMapping } from "@/lib/import/open-statement";
import type { PreparedImport, PreparedRow } from "@/lib/import/prepared-import";
import { parseRows } from "@/lib/statement/parse-rows";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import { createSubtask } from "@/lib/tasks/task";
import { prepareImport } from "@/lib/use-cases/prepare-import";
import type { ImportBatchInput } from "@/lib/use-cases/save-import-batch";
import { stepOpened } from "@/store/import-wizard-slice";
import { useUseCaseContext } from "./use-database";
import type { MappedFile } from "./use-import-mapping";
import { useImportTask } from "./use-import-task";

/** The share of the progress bar that parsing the rows takes. */
const PARSE_PROGRESS_SHARE = 0.4;

export type ReviewedFile = MappedFile & { statement: ParsedStatement; prepared: PreparedImport };

type ImportReview = {
  reviewed: ReviewedFile | null;
  /** Parses the rows unless Mapping has already finished `parsedStatement`. */
  openReview: (mapped: MappedFile, parsedStatement?: ParsedStatement) => void;
};

/** The Review step of a file import: categorises the rows and finds the duplicates. */
export function useImportReview(): ImportReview {
  const [reviewed, setReviewed] = useState<ReviewedFile | null>(null);
  const { runTask } = useImportTask();
  const context = useUseCaseContext();
  const dispatch = useDispatch();

  const openReview: ImportReview["openReview"] = (mapped, parsedStatement) => {
    void runTask("checking", async (task) => {
      const { table, mapping, account } = mapped;
      const parseTask = createSubtask(task, 0, PARSE_PROGRESS_SHARE);
      const statement =
        parsedStatement ?? (await parseRows(table, mapping, account.currency, parseTask));
      const input = { account, source: table.source, rows: statement.rows };
      const prepareTask = createSubtask(task, PARSE_PROGRESS_SHARE, 1);
      const prepared = await prepareImport(context, input, prepareTask);
      setReviewed({ ...mapped, statement, prepared });
      dispatch(stepOpened("review"));
    });
  };

  return { reviewed, openReview };
}

/** Describes the import of `rows`, the part of `reviewed` that the user chose to store. */
export function createFileBatch(reviewed: ReviewedFile, rows: PreparedRow[]): ImportBatchInput {
  const { file, account, table, statement } = reviewed;
  return {
    account,
    rows,
    source: table.source,
    fileName: file.fileName,
    ...countBatchRows(statement, rows.length),
    profile: { headerSignature: file.headerSignature, mapping: createSavedMapping(file, reviewed) },
  };
}
