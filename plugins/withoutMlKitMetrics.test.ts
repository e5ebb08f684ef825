import { runConfigMod } from "@/tests/support/runConfigMod";

import withoutMlKitMetrics from "./withoutMlKitMetrics";

const OWN_SERVICE = { $: { "android:name": ".OwnService" } };

function createManifest() {
  const application = { $: { "android:name": ".MainApplication" }, service: [OWN_SERVICE] };
  return { manifest: { $: {}, application: [application] } };
}

function applyToManifest(manifest = createManifest()) {
  return runConfigMod(withoutMlKitMetrics, "android", "manifest", manifest);
}

function applyToInfoPlist(infoPlist: object) {
  return runConfigMod(withoutMlKitMetrics, "ios", "infoPlist", infoPlist);
}

function createRemovalMatcher(className: string) {
  return { $: { "android:name": expect.stringContaining(className), "tools:node": "remove" } };
}

test("the manifest removes the transport components and keeps other services", async () => {
  const { manifest } = await applyToManifest();

  expect(manifest.application[0]).toMatchObject({
    service: [
      OWN_SERVICE,
      createRemovalMatcher("TransportBackendDiscovery"),
      createRemovalMatcher("JobInfoSchedulerService"),
    ],
    receiver: [createRemovalMatcher("AlarmManagerSchedulerBroadcastReceiver")],
  });
});

test("a second prebuild adds no duplicate components", async () => {
  expect(await applyToManifest(await applyToManifest())).toEqual(await applyToManifest());
});

test.each(["firebaselogging.googleapis.com", "firebaselogging-pa.googleapis.com"])(
  "%s is pinned to a SHA-256 digest of zeros",
  async (domain) => {
    expect(await applyToInfoPlist({})).toHaveProperty(
      ["NSAppTransportSecurity", "NSPinnedDomains", domain, "NSPinnedLeafIdentities"],
      [{ "SPKI-SHA256-BASE64": `${"A".repeat(43)}=` }],
    );
  },
);

test("the existing transport security settings are kept", async () => {
  const infoPlist = await applyToInfoPlist({
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  });

  expect(infoPlist).toHaveProperty("NSAppTransportSecurity.NSAllowsLocalNetworking", true);
});
