import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withInfoPlist } from "expo/config-plugins";

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";
const TRANSPORT_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

const METRICS_DOMAINS = ["firebaselogging.googleapis.com", "firebaselogging-pa.googleapis.com"];
// A well-formed SHA-256 digest of all zeros, which matches no certificate.
const UNMATCHABLE_PIN = {
  NSIncludesSubdomains: true,
  NSPinnedLeafIdentities: [{ "SPKI-SHA256-BASE64": Buffer.alloc(32).toString("base64") }],
};

interface ManifestComponent {
  $: { "android:name": string };
}

/** `tools:node="remove"` makes the manifest merger drop a component that a library declares. */
function markRemoved(components: ManifestComponent[], names: string[]): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$["android:name"])),
    ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
  ];
}

function withoutTransportComponents(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = markRemoved(application.service ?? [], TRANSPORT_SERVICES);
    application.receiver = markRemoved(application.receiver ?? [], TRANSPORT_RECEIVERS);
    return modConfig;
  });
}

/** `ios.infoPlist` would replace the dictionary and drop the local networking that Metro needs. */
function withBlockedMetricsDomains(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = {
      ...(modConfig.modResults.NSAppTransportSecurity as object | undefined),
      NSPinnedDomains: Object.fromEntries(
        METRICS_DOMAINS.map((domain) => [domain, UNMATCHABLE_PIN]),
      ),
    };
    return modConfig;
  });
}

/** ML Kit uploads usage metrics and has no opt-out, so its route is closed on each platform. */
export default function withoutMlKitMetrics(config: ExpoConfig): ExpoConfig {
  return withBlockedMetricsDomains(withoutTransportComponents(config));
}
