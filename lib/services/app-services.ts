import type { SqlConnection } from "@/lib/db/database";
import type { Result } from "@/lib/result";
import type { RecognisedLine } from "@/lib/screenshot/recognised-line";

export type PickedFile = { name: string; bytes: Uint8Array };

export type PickedImage = { name: string; uri: string; width: number; height: number };

export type PickFileResult = Result<PickedFile, "cancelled" | "too_large" | "unreadable">;

export type PickImageResult = Result<PickedImage, "cancelled" | "refused">;

/** What differs between a phone, the browser preview and a test. The entry point passes it in. */
export type AppServices = {
  openConnection: () => Promise<SqlConnection>;
  /** Opens the system document picker and reads the file. Leaves no copy of it behind. */
  pickFile: () => Promise<PickFileResult>;
  /** Opens the system photo picker. Its copy of the image stays until `deletePickerCopies`. */
  pickImage: () => Promise<PickImageResult>;
  /** Deletes the copies that the pickers made. Never touches the user's own files. */
  deletePickerCopies: () => Promise<void>;
  recogniseText: (imageUri: string) => Promise<RecognisedLine[]>;
  getCurrentTime: () => Date;
  /** Returns a random UUID. */
  createId: () => string;
};
