import { requireNativeModule } from "expo";
import type { RecognitionResult } from "expo-mlkit-ocr";
import type { RecognisedLine } from "@/lib/screenshot/recognised-line";

type OcrModule = { recognizeText: (uri: string) => Promise<RecognitionResult> };

/** Returns the lines of text in the image at `imageUri`, top to bottom and then left to right. */
export async function recogniseText(imageUri: string): Promise<RecognisedLine[]> {
  // expo-mlkit-ocr's entry point throws in a build without its native module, and Metro treats
  // that as fatal even inside import(). Looking the module up here only rejects this call.
  const { blocks } = await requireNativeModule<OcrModule>("ExpoMlkitOcr").recognizeText(imageUri);
  // Android returns an empty `boundingBox` for a line that ML Kit cannot locate.
  const locatedLines = blocks
    .flatMap((block) => block.lines)
    .filter((line) => Number.isFinite(line.boundingBox.y));
  return locatedLines
    .map(({ text, boundingBox: { x, y, height } }) => ({ text, x, y, height }))
    .sort((first, second) => first.y - second.y || first.x - second.x);
}
