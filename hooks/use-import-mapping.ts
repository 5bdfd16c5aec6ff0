import { useEffect, useState } from "react";
import { shallowEqual, useDispatch } from "react-redux";
import type { Account } from "@/lib/db/schema/accounts";
import {
  correctMapping,
  type MappingPatch,
  needsFormatDetection,
} from "@/lib/import/correct-mapping";
import { detectColumnFormats } from "@/lib/import/detect-column-formats";
import { type MappedTable, type MappingOptions, mapStatement } from "@/lib/import/open-statement";
import { parseRows } from "@/lib/statement/parse-rows";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import { createTask } from "@/lib/tasks/task";
import { mappingCorrected, stepOpened } from "@/store/import-wizard-slice";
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

/** Everything about `account` that detection depends on. */
function getAccountOptions(file: OpenedFile, account: Account): MappingOptions {
  const profile = findProfile(file, account);
  return {
    accountCurrency: account.currency,
    savedMapping: profile?.mapping,
    isFromOtherAccount: profile && profile.accountId !== account.id,
  };
}

/** Compares options and not ids, because a new account gets another id on every Continue. */
function isMappedFor(mapped: MappedFile, file: OpenedFile, account: Account): boolean {
  const previousOptions = getAccountOptions(mapped.file, mapped.account);
  return mapped.file === file && shallowEqual(previousOptions, getAccountOptions(file, account));
}

/** The Mapping step of a file import: detects the mapping and applies the user's corrections. */
export function useImportMapping(): ImportMapping {
  const [mapped, setMapped] = useState<MappedFile | null>(null);
  const { runTask, setErrorKey } = useImportTask();
  const dispatch = useDispatch();

  function showMapping(mappedFile: MappedFile): void {
    setMapped(mappedFile);
    dispatch(stepOpened("mapping"));
  }

  function runDetection(file: OpenedFile, account: Account, corrections: Corrections = {}): void {
    void runTask("reading", async (task) => {
      // A saved mapping has its own header row, so it cannot serve a corrected one.
      const accountOptions =
        "headerRowIndex" in corrections
          ? { accountCurrency: account.currency }
          : getAccountOptions(file, account);
      const result = await mapStatement(file, { ...accountOptions, ...corrections }, task);
      if (result.ok) showMapping({ ...result.value, file, account });
      else setErrorKey(`statement.readErrors.${result.errorCode}`);
    });
  }

  function openMapping(file: OpenedFile, account: Account): void {
    if (mapped && isMappedFor(mapped, file, account)) showMapping({ ...mapped, account });
    else runDetection(file, account);
  }

  function detectAgain(corrections: Corrections): void {
    if (!mapped) return;
    dispatch(mappingCorrected());
    const encoding = mapped.table.encoding ?? undefined;
    runDetection(mapped.file, mapped.account, { encoding, ...corrections });
  }

  function applyPatch(patch: MappingPatch): void {
    if (!mapped) return;
    dispatch(mappingCorrected());
    if (needsFormatDetection(mapped.mapping, patch)) {
      void runTask("reading", async (task) => {
        const corrected = await detectColumnFormats(mapped, patch, mapped.account.currency, task);
        setMapped({ ...mapped, ...corrected });
      });
    } else {
      setMapped({ ...mapped, ...correctMapping(mapped, patch) });
    }
  }

  const actions: MappingActions = {
    applyPatch,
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
