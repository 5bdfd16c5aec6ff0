const path = require("node:path");
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

// `android.blockedPermissions` edits the main manifest, which would cut development builds off
// from Metro. These are removed from release builds only.
const RELEASE_BLOCKED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.WAKE_LOCK",
];

// ML Kit has no opt-out from its metrics. Without this service it finds no backend and drops them.
const METRICS_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function createRemovalEntry(name) {
  return { $: { "android:name": name, "tools:node": "remove" } };
}

/** Writes `xml` to `relativePath` under android/app/src. */
function withXmlFile(config, { relativePath, xml }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, "app/src", relativePath),
        xml,
      });
      return modConfig;
    },
  ]);
}

function withOfflineRelease(config) {
  const manifest = {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": RELEASE_BLOCKED_PERMISSIONS.map(createRemovalEntry),
  };
  return withXmlFile(config, { relativePath: "release/AndroidManifest.xml", xml: { manifest } });
}

function withoutMetricsService(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== METRICS_SERVICE,
    );
    application.service = [...otherServices, createRemovalEntry(METRICS_SERVICE)];
    return modConfig;
  });
}

// From Android 12, `allowBackup: false` no longer stops device-to-device transfer.
function withDataExtractionRules(config) {
  const exclusions = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  const configWithRules = withXmlFile(config, {
    relativePath: "main/res/xml/data_extraction_rules.xml",
    xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

module.exports = function withAndroidPrivacy(config) {
  return withPlugins(config, [withOfflineRelease, withoutMetricsService, withDataExtractionRules]);
};
