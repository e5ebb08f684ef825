import { createPhotoDraft } from "@/features/capture/draftOperations";

import { Device } from "./Device";

async function takePhoto() {
  const device = new Device();
  const library = await device.startApp();
  const photoUri = library.imageStore.createTemporaryFile("A page");
  return {
    device,
    storePhoto: () => createPhotoDraft(library, { kind: "camera", photoUri }),
    hasOriginal: () => library.imageStore.files.has(photoUri),
  };
}

test("the cached original, which may hold GPS data, is deleted whichever call fails", async () => {
  const { device, storePhoto } = await takePhoto();
  const { callNames } = await device.recordCalls(storePhoto);

  for (const [callIndex, callName] of callNames.entries()) {
    const trial = await takePhoto();
    await trial.device.injectFailure(callIndex, trial.storePhoto);

    expect({ callName, hasOriginal: trial.hasOriginal() }).toEqual({
      callName,
      hasOriginal: false,
    });
  }
});
