import { mergePermissions } from "@/scripts/android-permissions";

const request = { $: { "android:name": "CAMERA" } };
const removal = { $: { "android:name": "CAMERA", "tools:node": "remove" } };

describe("mergePermissions", () => {
  it.each(["uses-permission", "uses-permission-sdk-23"])("keeps a library's <%s>", (element) => {
    expect(mergePermissions([{ manifest: { [element]: [request] } }, { manifest: {} }])).toEqual([
      "CAMERA",
    ]);
  });

  it("drops a permission that a higher-priority manifest removes", () => {
    const manifests = [request, removal].map((entry) => ({
      manifest: { "uses-permission": [entry] },
    }));
    expect(mergePermissions(manifests)).toEqual([]);
  });

  it("keeps a permission that only a lower-priority manifest removes", () => {
    const manifests = [removal, request].map((entry) => ({
      manifest: { "uses-permission": [entry] },
    }));
    expect(mergePermissions(manifests)).toEqual(["CAMERA"]);
  });
});
