import { launchImageLibraryAsync } from "expo-image-picker";
import type { PickImageResult } from "./app-services";

/** The system photo picker needs no permission on either platform, so none is requested. */
export async function pickImage(): Promise<PickImageResult> {
  try {
    // At quality 1 the image is copied without re-encoding, which keeps small text sharp.
    const result = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
    const asset = result.assets?.[0];
    if (!asset) return { ok: false, errorCode: "cancelled" };
    const { fileName, uri, width, height } = asset;
    const name = fileName ?? uri.slice(uri.lastIndexOf("/") + 1);
    return { ok: true, value: { name, uri, width, height } };
  } catch {
    return { ok: false, errorCode: "refused" };
  }
}
