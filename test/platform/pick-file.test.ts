import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { pickFile } from "@/lib/services/pick-file";
import { MAX_FILE_BYTES } from "@/lib/statement/limits";

const mockFile = { size: 0, bytes: jest.fn(), delete: jest.fn() };

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));

function stubPickedFile({
  uri = "file:///cache/DocumentPicker/1f3a.csv",
  reportedSize = 3,
  bytes = Uint8Array.of(1, 2, 3),
} = {}): void {
  const asset = { name: "March.csv", uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  mockFile.size = reportedSize;
  mockFile.bytes.mockResolvedValue(bytes);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.delete.mockReset();
});

describe("pickFile", () => {
  it("returns the bytes under the document's own name", async () => {
    stubPickedFile();
    expect(await pickFile()).toEqual({
      ok: true,
      value: { name: "March.csv", bytes: Uint8Array.of(1, 2, 3) },
    });
  });

  it.each([
    ["android", true],
    ["ios", false],
  ] as const)(
    "offers every file on %s with copyToCacheDirectory %s",
    async (platform, expected) => {
      jest.replaceProperty(Platform, "OS", platform);
      stubPickedFile();
      await pickFile();
      expect(getDocumentAsync).toHaveBeenCalledWith({
        type: "*/*",
        copyToCacheDirectory: expected,
      });
    },
  );

  it("reports a closed picker as cancelled", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toEqual({ ok: false, errorCode: "cancelled" });
  });

  it("reports a rejected picker call as unreadable", async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error("Copy failed"));
    expect(await pickFile()).toEqual({ ok: false, errorCode: "unreadable" });
  });

  it("reports a failed read as unreadable", async () => {
    stubPickedFile();
    mockFile.bytes.mockRejectedValue(new Error("Read failed"));
    expect(await pickFile()).toEqual({ ok: false, errorCode: "unreadable" });
  });

  it("accepts a file of exactly the size limit", async () => {
    stubPickedFile({ reportedSize: MAX_FILE_BYTES, bytes: new Uint8Array(MAX_FILE_BYTES) });
    expect((await pickFile()).ok).toBe(true);
  });

  it("refuses an oversized file without reading it", async () => {
    stubPickedFile({ reportedSize: MAX_FILE_BYTES + 1 });
    expect(await pickFile()).toEqual({ ok: false, errorCode: "too_large" });
    expect(mockFile.bytes).not.toHaveBeenCalled();
  });

  it("refuses an oversized file whose size is reported as 0", async () => {
    stubPickedFile({ reportedSize: 0, bytes: new Uint8Array(MAX_FILE_BYTES + 1) });
    expect(await pickFile()).toEqual({ ok: false, errorCode: "too_large" });
  });

  it("deletes the copy after reading it", async () => {
    stubPickedFile();
    await pickFile();
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });

  it("deletes the copy of an oversized file", async () => {
    stubPickedFile({ reportedSize: MAX_FILE_BYTES + 1 });
    await pickFile();
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });

  it("deletes the copy after a failed read", async () => {
    stubPickedFile();
    mockFile.bytes.mockRejectedValue(new Error("Read failed"));
    await pickFile();
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });

  it("still returns the file when its copy cannot be deleted", async () => {
    stubPickedFile();
    mockFile.delete.mockImplementation(() => {
      throw new Error("Delete failed");
    });
    expect((await pickFile()).ok).toBe(true);
  });

  it("never deletes the user's original document", async () => {
    stubPickedFile({ uri: "content://downloads/document/42" });
    await pickFile();
    expect(mockFile.delete).not.toHaveBeenCalled();
  });
});
