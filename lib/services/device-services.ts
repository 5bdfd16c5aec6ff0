import { randomUUID } from "expo-crypto";
import type { SqlConnection } from "@/lib/db/database";
import type { AppServices } from "./app-services";
import { deletePickerCopies } from "./delete-picker-copies";
import { pickFile } from "./pick-file";
import { pickImage } from "./pick-image";
import { recogniseText } from "./recognise-text";
import { openSqliteConnection } from "./sqlite-connection";

let connection: SqlConnection | undefined;

/**
 * The app starts again after a retry, and on Android whenever the system recreates its activity.
 * expo-sqlite would then share one native handle between two wrappers, and close it for both when
 * the first is garbage-collected.
 */
async function openConnectionOnce(): Promise<SqlConnection> {
  connection ??= await openSqliteConnection();
  return connection;
}

export const deviceServices: AppServices = {
  openConnection: openConnectionOnce,
  pickFile,
  pickImage,
  deletePickerCopies,
  recogniseText,
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};
