import type { RecognisedLine } from "@/lib/screenshot/recognised-line";

/** Returns the lines of text in the image at `imageUri`, top to bottom and then left to right. */
export async function recogniseText(imageUri: string): Promise<RecognisedLine[]> {
  // The package throws on import in a build without its native module. Importing it here limits
  // that failure to this call.
  const { recognizeText } = await import("expo-mlkit-ocr");
  const { blocks } = await recognizeText(imageUri);
  return (
    blocks
      .flatMap((block) => block.lines)
      // Android returns an empty `boundingBox` for a line that ML Kit cannot locate.
      .filter((line) => Number.isFinite(line.boundingBox.y))
      .map(({ text, boundingBox: { x, y, height } }) => ({ text, x, y, height }))
      .sort((first, second) => first.y - second.y || first.x - second.x)
  );
}
