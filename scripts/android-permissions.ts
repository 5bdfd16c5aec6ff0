import { readdirSync } from "node:fs";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";

type PermissionEntry = { $: { "android:name": string; "tools:node"?: string } };

export type PermissionManifest = {
  manifest: {
    "uses-permission"?: PermissionEntry[];
    "uses-permission-sdk-23"?: PermissionEntry[];
  };
};

const RELEASE_MANIFEST_PATTERN = /\/src\/(main|release)\/AndroidManifest\.xml$/;

/**
 * Returns the permissions left after Gradle's manifest merge. `manifests` is ordered from the
 * lowest priority (libraries) to the highest (the app's build type).
 */
export function mergePermissions(manifests: PermissionManifest[]): string[] {
  const permissions = new Set<string>();
  for (const { manifest } of manifests) {
    const entries = [manifest["uses-permission"], manifest["uses-permission-sdk-23"]];
    for (const { $: attributes } of entries.flatMap((entry) => entry ?? [])) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
}

/** Reads every manifest under `directory` that can take part in a release build. */
export function readLibraryManifests(directory: string): Promise<PermissionManifest[]> {
  const manifestPaths = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => RELEASE_MANIFEST_PATTERN.test(filePath.replaceAll(path.sep, "/")))
    .map((filePath) => path.join(directory, filePath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}
