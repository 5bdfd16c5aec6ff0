import { requireNativeModule } from "expo";
import { recogniseText } from "@/lib/services/recognise-text";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const IMAGE_URI = "file:///cache/ImagePicker/9c1e.png";

function createLine(text: string, x: number, y: number) {
  return { text, boundingBox: { x, y, width: 200, height: 40 }, elements: [] };
}

function stubRecognisedBlocks(...linesByBlock: object[][]): jest.Mock {
  const recognizeText = jest.fn(async () => ({ blocks: linesByBlock.map((lines) => ({ lines })) }));
  jest.mocked(requireNativeModule).mockReturnValue({ recognizeText });
  return recognizeText;
}

describe("recogniseText", () => {
  it("passes the image URI to the ExpoMlkitOcr module", async () => {
    const recognizeText = stubRecognisedBlocks();
    await recogniseText(IMAGE_URI);
    expect(requireNativeModule).toHaveBeenLastCalledWith("ExpoMlkitOcr");
    expect(recognizeText).toHaveBeenCalledWith(IMAGE_URI);
  });

  it("returns each line's text, top-left corner and height", async () => {
    stubRecognisedBlocks([createLine("Coffee Corner", 24, 0)]);
    expect(await recogniseText(IMAGE_URI)).toEqual([
      { text: "Coffee Corner", x: 24, y: 0, height: 40 },
    ]);
  });

  it("orders the lines of all blocks top to bottom, then left to right", async () => {
    stubRecognisedBlocks(
      [createLine("9.99", 900, 400), createLine("4.50", 900, 300)],
      [createLine("Coffee Corner", 24, 300), createLine("Streamflix", 24, 400)],
    );
    const lines = await recogniseText(IMAGE_URI);
    expect(lines.map((line) => line.text)).toEqual(["Coffee Corner", "4.50", "Streamflix", "9.99"]);
  });

  it("drops a line whose bounding box is empty", async () => {
    stubRecognisedBlocks([{ text: "4.50", boundingBox: {}, elements: [] }]);
    expect(await recogniseText(IMAGE_URI)).toEqual([]);
  });

  it("rejects in a build without the native module", async () => {
    jest.mocked(requireNativeModule).mockImplementation(() => {
      throw new Error("Cannot find native module 'ExpoMlkitOcr'");
    });
    await expect(recogniseText(IMAGE_URI)).rejects.toThrow("Cannot find native module");
  });
});
