// Exports the production bundles, prints their sizes and asserts that they hold only app code.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { findDevelopmentSources } from "./find-development-sources";
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from "./run-expo";

const PLATFORMS = ["ios", "android"];

const outputDirectory = createTemporaryDirectory();
runExpo(PROJECT_ROOT, [
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  // The Hermes compiler has no build for Arm Linux.
  ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  "--output-dir",
  outputDirectory,
]);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bundleNames = readdirSync(bundleDirectory).filter((name) => !name.endsWith(".map"));
  assert.equal(bundleNames.length, 1, `Expected one ${platform} bundle, found: ${bundleNames}`);

  const bundlePath = path.join(bundleDirectory, ...bundleNames);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB (${path.extname(bundlePath)}), ${sources.length} sources`,
  );
  assert.deepEqual(findDevelopmentSources(sources), []);
}
