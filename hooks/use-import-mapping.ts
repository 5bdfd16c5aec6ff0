import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import type { Account } from "@/lib/db/schema/accounts";
import { correctMapping, type MappingPatch } from "@/lib/import/correct-mapping";
import { type MappedTable, mapStatement } from "@/lib/import/open-statement";
import { parseRows } from "@/lib/statement/parse-rows";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import { createTask } from "@/lib/tasks/task";
import { stepOpened } from "@/store/import-wizard-slice";
import { findProfile, type OpenedFile } from "./use-import-file";
import { useImportTask } from "./use-import-task";

export type MappedFile = MappedTable & { file: OpenedFile; account: Account };

export type MappingActions = {
  applyPatch: (patch: MappingPatch) => void;
  /** These two change the columns themselves, so the mapping is detected again. */
  changeHeaderRow: (headerRowIndex: number | null) => void;
  changeEncoding: (encoding: string) => void;
};

type ImportMapping = {
  mapped: MappedFile | null;
  openMapping: (file: OpenedFile, account: Account) => void;
  actions: MappingActions;
};

type Corrections = { encoding?: string; headerRowIndex?: number | null };

/** The Mapping step of a file import: detects the mapping and applies the user's corrections. */
export function useImportMapping(): ImportMapping {
  const [mapped, setMapped] = useState<MappedFile | null>(null);
  const { runTask, setErrorKey } = useImportTask();
  const dispatch = useDispatch();

  function openMapping(file: OpenedFile, account: Account, corrections: Corrections = {}): void {
    void runTask("reading", async (task) => {
      // A saved mapping has its own header row, so it cannot serve a corrected one.
      const profile = "headerRowIndex" in corrections ? undefined : findProfile(file, account);
      const options = {
        accountCurrency: account.currency,
        savedMapping: profile?.mapping,
        isFromOtherAccount: profile && profile.accountId !== account.id,
      };
      const result = await mapStatement(file, { ...options, ...corrections }, task);
      if (!result.ok) return setErrorKey(`statement.readErrors.${result.errorCode}`);
      setMapped({ ...result.value, file, account });
      dispatch(stepOpened("mapping"));
    });
  }

  function detectAgain(corrections: Corrections): void {
    if (!mapped) return;
    const encoding = mapped.table.encoding ?? undefined;
    openMapping(mapped.file, mapped.account, { encoding, ...corrections });
  }

  const actions: MappingActions = {
    applyPatch: (patch) => setMapped((current) => current && correctMapping(current, patch)),
    changeHeaderRow: (headerRowIndex) => detectAgain({ headerRowIndex }),
    changeEncoding: (encoding) => detectAgain({ encoding }),
  };
  return { mapped, openMapping, actions };
}

/** Parses the whole file in the background. Undefined until the current mapping's result is ready. */
export function useParsedStatement(mapped: MappedFile): ParsedStatement | undefined {
  const [result, setResult] = useState<{ mapped: MappedFile; statement: ParsedStatement }>();
  useEffect(() => {
    const controller = new AbortController();
    const task = createTask({ signal: controller.signal });
    parseRows(mapped.table, mapped.mapping, mapped.account.currency, task).then(
      (statement) => setResult({ mapped, statement }),
      // Without a result, opening Review parses again and reports the failure.
      () => undefined,
    );
    return () => controller.abort();
  }, [mapped]);
  return result?.mapped === mapped ? result.statement : undefined;
}
