import { findDevelopmentSources } from "@/scripts/find-development-sources";

const APP_SOURCES = ["__prelude__", "/index.ts", "/lib/services/device-services.ts"];

describe("findDevelopmentSources", () => {
  it("finds sources from dev/ and test/", () => {
    const sources = [...APP_SOURCES, "/dev/recogniser.ts", "/test/support/render.tsx"];
    expect(findDevelopmentSources(sources)).toEqual([
      "/dev/recogniser.ts",
      "/test/support/render.tsx",
    ]);
  });

  it("ignores a dependency's own dev directory", () => {
    expect(findDevelopmentSources([...APP_SOURCES, "/node_modules/a/dev/b.js"])).toEqual([]);
  });

  it("throws when the paths are not relative to the project root", () => {
    expect(() => findDevelopmentSources(["/project/index.ts", "/project/dev/index.ts"])).toThrow(
      "sources does not list /index.ts",
    );
  });
});
