import { Directory, Paths } from "expo-file-system";

/** Where expo-document-picker and expo-image-picker write their copies. Neither removes them. */
const CACHE_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker"];

export async function deletePickerCopies(): Promise<void> {
  const cacheDirectories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const directory of [...cacheDirectories, ...listInboxDirectories()]) {
    if (directory.exists) directory.delete();
  }
}

/** iOS copies a picked document to tmp/<bundle id>-Inbox, beside the app's Documents directory. */
function listInboxDirectories(): Pick<Directory, "exists" | "delete">[] {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, "tmp");
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory.list().filter((entry) => entry.name.endsWith("-Inbox"));
}
