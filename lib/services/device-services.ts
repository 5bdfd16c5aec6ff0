import { randomUUID } from "expo-crypto";
import type { AppServices } from "./app-services";
import { deletePickerCopies } from "./delete-picker-copies";
import { pickFile } from "./pick-file";
import { pickImage } from "./pick-image";
import { recogniseText } from "./recognise-text";
import { openSqliteConnection } from "./sqlite-connection";

export const deviceServices: AppServices = {
  openConnection: openSqliteConnection,
  pickFile,
  pickImage,
  deletePickerCopies,
  recogniseText,
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};
