import { launchImageLibraryAsync } from "expo-image-picker";
import { pickImage } from "@/lib/services/pick-image";

// The mock has no permission functions, so requesting a permission fails these tests.
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibraryAsync);
const image = { uri: "file:///cache/ImagePicker/9c1e.png", width: 1170, height: 2532 };

describe("pickImage", () => {
  it("returns the image's name, URI and size", async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ ...image, fileName: "a.png" }] });
    expect(await pickImage()).toEqual({ ok: true, value: { ...image, name: "a.png" } });
  });

  it("names an image without a file name after its copy", async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ ...image, fileName: null }] });
    expect(await pickImage()).toEqual({ ok: true, value: { ...image, name: "9c1e.png" } });
  });

  it("asks for one unedited image at full quality", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    await pickImage();
    expect(launchPicker).toHaveBeenLastCalledWith({ mediaTypes: ["images"], quality: 1 });
  });

  it("reports a closed picker as cancelled", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickImage()).toEqual({ ok: false, errorCode: "cancelled" });
  });

  it("reports a rejected picker call as refused", async () => {
    launchPicker.mockRejectedValue(new Error("Missing photo library permission"));
    expect(await pickImage()).toEqual({ ok: false, errorCode: "refused" });
  });
});
