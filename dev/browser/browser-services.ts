import { getDocumentAsync } from "expo-document-picker";
import type { AppServices, PickFileResult } from "@/lib/services/app-services";

async function pickBrowserFile(): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return { ok: false, errorCode: "cancelled" };
  return { ok: true, value: { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } };
}

/** expo-file-system does nothing in a browser, where the pickers also leave no copies. */
export const browserServices: Partial<AppServices> = {
  pickFile: pickBrowserFile,
  deletePickerCopies: async () => undefined,
};
