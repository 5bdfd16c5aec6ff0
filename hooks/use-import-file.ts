import { useState } from "react";
import { useDispatch } from "react-redux";
import { listMappingProfiles } from "@/lib/db/mapping-profiles";
import type { Account } from "@/lib/db/schema/accounts";
import type { MappingProfile } from "@/lib/db/schema/imports";
import { type OpenedStatement, openStatement } from "@/lib/import/open-statement";
import { sourceOpened } from "@/store/import-wizard-slice";
import { useBaseCurrency } from "./use-base-currency";
import { useUseCaseContext } from "./use-database";
import { useImportTask } from "./use-import-task";
import { useServices } from "./use-services";

export type OpenedFile = OpenedStatement & {
  fileName: string;
  /** The profiles saved for this layout, most recently used first. */
  profiles: MappingProfile[];
};

/** Prefers the account's own profile, because two banks can share a layout. */
export function findProfile(file: OpenedFile, account: Account): MappingProfile | undefined {
  return file.profiles.find(({ accountId }) => accountId === account.id) ?? file.profiles[0];
}

/** The Source step of a file import: picks a file, reads it and moves on to Account. */
export function useImportFile(): { file: OpenedFile | null; chooseFile: () => Promise<void> } {
  const [file, setFile] = useState<OpenedFile | null>(null);
  const { runTask, setErrorKey } = useImportTask();
  const { pickFile } = useServices();
  const { database } = useUseCaseContext();
  const baseCurrency = useBaseCurrency();
  const dispatch = useDispatch();

  const readFile = (fileName: string, bytes: Uint8Array): Promise<void> =>
    runTask("reading", async (task) => {
      const result = await openStatement(bytes, baseCurrency, task);
      if (!result.ok) return setErrorKey(`statement.readErrors.${result.errorCode}`);
      const { headerSignature, fileCurrency } = result.value;
      const profiles = await database.read((session) =>
        listMappingProfiles(session, headerSignature),
      );
      setFile({ ...result.value, fileName, profiles });
      const accountId = profiles[0]?.accountId ?? null;
      dispatch(sourceOpened({ source: "file", accountId, currency: fileCurrency ?? baseCurrency }));
    });

  async function chooseFile(): Promise<void> {
    const result = await runTask("picking", () => pickFile());
    if (!result) return;
    if (result.ok) await readFile(result.value.name, result.value.bytes);
    else if (result.errorCode === "too_large") setErrorKey("statement.readErrors.too_large");
    else if (result.errorCode === "unreadable") setErrorKey("import.errors.unreadable");
  }

  return { file, chooseFile };
}
