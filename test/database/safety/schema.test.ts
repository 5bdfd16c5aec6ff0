import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { openNodeConnection } from "@/dev/node-connection";
import { openDatabase } from "@/lib/db/open-database";
import { startApp } from "@/lib/use-cases/start-app";
import { describeSchema } from "./database-contents";
import { createPopulatedDatabase } from "./populated-database";
import { registerTemporaryDirectory } from "./temporary-directory";

const getDirectory = registerTemporaryDirectory();

it("migrates a new database to the schema that lib/db/schema declares", async () => {
  const declaredPath = join(getDirectory(), "declared.db");
  const declaredSql = execSync("npx drizzle-kit export", { encoding: "utf8" });
  new Sqlite(declaredPath).exec(declaredSql).close();
  const connection = openNodeConnection();

  await openDatabase(connection);

  expect(await describeSchema(connection)).toEqual(
    await describeSchema(openNodeConnection(declaredPath)),
  );
});

it("leaves a database from the next format byte for byte untouched", async () => {
  const filePath = join(getDirectory(), "tallyglass.db");
  const { connection, context } = await createPopulatedDatabase(openNodeConnection(filePath));
  const [[formatVersion]] = await connection.execute("pragma user_version", []);
  await connection.execute(`pragma user_version = ${formatVersion + 1}`, []);
  await connection.execute("update settings set normalizer_version = normalizer_version + 1", []);
  const initialBytes = readFileSync(filePath);

  const result = await startApp({
    ...context,
    openConnection: async () => openNodeConnection(filePath),
    deletePickerCopies: async () => undefined,
  });

  expect(result).toEqual({ ok: false, errorCode: "newer_format" });
  expect(readFileSync(filePath).equals(initialBytes)).toBe(true);
  expect(readdirSync(getDirectory())).toEqual(["tallyglass.db"]);
});
