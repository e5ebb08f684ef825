import { runConfigMod } from "@/tests/support/runConfigMod";

import withFontScaleHandling from "./withFontScaleHandling";

test.each(["keyboard|uiMode", "keyboard|uiMode|fontScale"])(
  "configChanges=%s ends with one fontScale",
  async (configChanges) => {
    const attributes = { "android:name": ".MainActivity", "android:configChanges": configChanges };
    const document = { manifest: { application: [{ activity: [{ $: attributes }] }] } };

    await runConfigMod(withFontScaleHandling, "android", "manifest", document);

    expect(attributes["android:configChanges"]).toBe("keyboard|uiMode|fontScale");
  },
);
