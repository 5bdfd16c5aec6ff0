import { Directory, Paths } from "expo-file-system";

/** Where expo-document-picker and expo-image-picker write their copies. Neither removes them. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker"];

export async function deletePickerCopies(): Promise<void> {
  for (const name of PICKER_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
