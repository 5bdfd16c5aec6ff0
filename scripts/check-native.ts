// Generates the native projects in a temporary copy of the app and asserts on the result.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { AndroidConfig, XML } from "expo/config-plugins";
import { mergePermissions, readLibraryManifests } from "./android-permissions";
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from "./run-expo";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];
const NODE_MODULES = path.join(PROJECT_ROOT, "node_modules");

// ML Kit's Maven dependencies request these. Their manifests are not in node_modules.
const ML_KIT_MANIFEST = {
  manifest: {
    "uses-permission": ["INTERNET", "ACCESS_NETWORK_STATE", "WAKE_LOCK"].map((name) => ({
      $: { "android:name": `android.permission.${name}` },
    })),
  },
};

const projectDirectory = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
}
symlinkSync(NODE_MODULES, path.join(projectDirectory, "node_modules"), "junction");
runExpo(projectDirectory, ["prebuild", "--no-install"]);

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function readManifest(sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src", sourceSet, "AndroidManifest.xml"),
  );
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest("main"));
}

test("an Android release build requests no permission", async () => {
  const libraryManifests = [...(await readLibraryManifests(NODE_MODULES)), ML_KIT_MANIFEST];
  const appManifests = [await readManifest("main"), await readManifest("release")];
  assert.ok(
    mergePermissions(libraryManifests).includes("android.permission.CAMERA"),
    "scan failed",
  );
  assert.deepEqual(mergePermissions([...libraryManifests, ...appManifests]), []);
});

test("an Android development build keeps INTERNET for Metro", async () => {
  const permissions = mergePermissions([await readManifest("main"), await readManifest("debug")]);
  assert.ok(permissions.includes("android.permission.INTERNET"));
});

test("ML Kit's metrics service is removed", async () => {
  const { service } = await readApplication();
  const name = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";
  assert.deepEqual(service, [{ $: { "android:name": name, "tools:node": "remove" } }]);
});

test("Android backup is off and the data extraction rules apply", async () => {
  const { $: attributes } = await readApplication();
  assert.equal(attributes["android:allowBackup"], "false");
  assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");
});

test("the data extraction rules exclude everything from backup and device transfer", async () => {
  const xml = readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml");
  const domains = ["root", "file", "database", "sharedpref", "external"];
  const exclusions = [{ exclude: domains.map((domain) => ({ $: { domain, path: "." } })) }];
  assert.deepEqual(structuredClone(await XML.parseXMLAsync(xml)), {
    "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions },
  });
});

// expo-dev-client's build phase strips the local network string from release builds.
test("iOS has purpose strings for photos and for reaching Metro only", () => {
  assert.deepEqual(readProjectFile("ios/Tallyglass/Info.plist").match(/NS\w+UsageDescription/g), [
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS does not share the Documents directory", () => {
  assert.doesNotMatch(
    readProjectFile("ios/Tallyglass/Info.plist"),
    /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
  );
});

test("iOS has no entitlements", () => {
  assert.doesNotMatch(readProjectFile("ios/Tallyglass/Tallyglass.entitlements"), /<key>/);
});

test("the iOS privacy manifest declares no tracking and no collected data", () => {
  const privacyManifest = readProjectFile("ios/Tallyglass/PrivacyInfo.xcprivacy");
  assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test("iOS does not link ML Kit", () => {
  assert.match(readProjectFile("ios/Podfile"), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
});

test("iOS links the backup exclusion module", () => {
  const autolinkingPath = require.resolve("expo/bin/autolinking");
  const linkedModules = execFileSync(
    process.execPath,
    [autolinkingPath, "resolve", "--platform", "apple", "--json"],
    { cwd: projectDirectory, encoding: "utf8" },
  );
  assert.match(linkedModules, /"BackupExclusionModule"/);
});
