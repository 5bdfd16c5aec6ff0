import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { statSync } from "node:fs";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import { openNodeConnection } from "@/dev/node-connection";
import { openDatabase } from "@/lib/db/open-database";
import { countTableRows, readAllTables } from "./database-contents";
import { createPopulatedDatabase } from "./populated-database";
import { registerTemporaryDirectory } from "./temporary-directory";

const NODE_OPTIONS = ["--import", "tsx", "--require", require.resolve("@/dev/load-sql-files.cjs")];

const getDirectory = registerTemporaryDirectory();
const getFilePath = () => join(getDirectory(), "tallyglass.db");
const getFileSize = () => statSync(getFilePath()).size;

let child: ChildProcess;
afterEach(() => child.kill("SIGKILL"));

/** Resolves before the COMMIT. With `cacheSpill` off, the file is not written until then. */
async function startImport(cacheSpill: "on" | "off") {
  const { connection } = await createPopulatedDatabase(openNodeConnection(getFilePath()));
  const initialState = {
    tables: await readAllTables(connection),
    rowCounts: await countTableRows(connection),
    fileSize: getFileSize(),
  };
  child = fork(require.resolve("./import-process"), [getFilePath(), cacheSpill], {
    execArgv: NODE_OPTIONS,
  });
  await once(child, "message");
  return initialState;
}

async function killAndReopen() {
  child.kill("SIGKILL");
  await once(child, "exit");
  const connection = openNodeConnection(getFilePath());
  await openDatabase(connection);
  expect(await connection.execute("pragma integrity_check", [])).toEqual([["ok"]]);
  return connection;
}

function addImportedRows(rowCounts: Record<string, number>) {
  return {
    ...rowCounts,
    accounts: 4,
    import_batches: 4,
    mapping_profiles: 3,
    transactions: 20_014,
  };
}

describe("a process that is killed", () => {
  it("inside the transaction leaves none of the import, although pages were written", async () => {
    const { tables, fileSize } = await startImport("on");
    expect(getFileSize()).toBeGreaterThan(fileSize);

    const connection = await killAndReopen();

    expect(await readAllTables(connection)).toEqual(tables);
  });

  it("during the COMMIT leaves all of the import or none", async () => {
    const { rowCounts, fileSize } = await startImport("off");
    child.send("commit");
    // The signal follows the COMMIT's first new page. Either outcome passes, so timing cannot fail it.
    while (getFileSize() === fileSize && child.connected) await setImmediate();

    const connection = await killAndReopen();

    expect([rowCounts, addImportedRows(rowCounts)]).toContainEqual(
      await countTableRows(connection),
    );
  });

  it("after the COMMIT leaves all of the import", async () => {
    const { rowCounts } = await startImport("off");
    child.send("commit");
    await once(child, "message");

    const connection = await killAndReopen();

    expect(await countTableRows(connection)).toEqual(addImportedRows(rowCounts));
  });
});
