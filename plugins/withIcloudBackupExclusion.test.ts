import { runConfigMod } from "@/tests/support/runConfigMod";

import withIcloudBackupExclusion from "./withIcloudBackupExclusion";

const LAUNCH_METHOD_BODY = `    startApp()
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)`;

async function applyPlugin(contents: string) {
  const result = await runConfigMod(withIcloudBackupExclusion, "ios", "appDelegate", { contents });
  return result.contents;
}

test("the exclusion is inserted before the launch method returns", async () => {
  expect(await applyPlugin(LAUNCH_METHOD_BODY)).toMatch(
    /startApp\(\).*isExcludedFromBackup = true.*return super\.application/s,
  );
});

test("a second prebuild changes nothing", async () => {
  const contents = await applyPlugin(LAUNCH_METHOD_BODY);

  expect(await applyPlugin(contents)).toBe(contents);
});

test("prebuild fails when the insertion point is missing", async () => {
  await expect(applyPlugin("class AppDelegate {}")).rejects.toThrow("Failed to match");
});
