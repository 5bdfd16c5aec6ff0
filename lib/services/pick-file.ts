import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { MAX_FILE_BYTES } from "@/lib/statement/limits";
import type { PickFileResult } from "./app-services";

export async function pickFile(): Promise<PickFileResult> {
  try {
    const result = await getDocumentAsync({
      // Banks and document providers label CSV files inconsistently, so the bytes decide the kind.
      type: "*/*",
      // Without a copy, Android returns the user's original. iOS always returns a copy, and with
      // this option makes a second one and leaves the first behind.
      copyToCacheDirectory: Platform.OS === "android",
    });
    const asset = result.assets?.[0];
    return asset ? await readAndDeleteCopy(asset) : { ok: false, errorCode: "cancelled" };
  } catch {
    return { ok: false, errorCode: "unreadable" };
  }
}

async function readAndDeleteCopy({ name, uri }: DocumentPickerAsset): Promise<PickFileResult> {
  const file = new File(uri);
  try {
    if (file.size > MAX_FILE_BYTES) return { ok: false, errorCode: "too_large" };
    const bytes = await file.bytes();
    // `size` is 0 when the system cannot tell.
    if (bytes.length > MAX_FILE_BYTES) return { ok: false, errorCode: "too_large" };
    return { ok: true, value: { name, bytes } };
  } finally {
    // A content:// URI is the user's original, which its provider would delete.
    if (uri.startsWith("file://")) deleteCopy(file);
  }
}

function deleteCopy(file: File): void {
  try {
    file.delete();
  } catch {
    // The import can proceed, and `deletePickerCopies` removes the copy at the next launch.
  }
}
