import { randomUUID } from "node:crypto";

import { openLibrary } from "@/features/library/openLibrary";
import type { Library, LibraryServices } from "@/features/library/types";
import { en } from "@/i18n/en";

import { createOcrPage } from "./createOcrPage";
import { FakeImageStore } from "./FakeImageStore";
import { openNodeConnection } from "./openNodeConnection";

/** A test photo that starts with this has no readable text until it is rotated. */
export const SIDEWAYS_PREFIX = "sideways:";

export interface TestLibraryServices extends LibraryServices {
  imageStore: FakeImageStore;
}

export interface TestLibrary extends Library {
  imageStore: FakeImageStore;
}

/**
 * A test photo's content is the text printed on it, which the fake recogniser reads back.
 * The connection survives `close`, so opening the same services again simulates a restart.
 */
export function createLibraryServices(connection = openNodeConnection()): TestLibraryServices {
  const imageStore = new FakeImageStore();
  return {
    imageStore,
    generateId: randomUUID,
    openConnection: async () => ({ ...connection, close: async () => undefined }),
    imageProcessor: {
      prepareImage: async (uri) => imageStore.createTemporaryFile(imageStore.readContent(uri)),
      rotateImage: async (uri) =>
        imageStore.createTemporaryFile(imageStore.readContent(uri).replace(SIDEWAYS_PREFIX, "")),
    },
    textRecognizer: {
      async recognizeText(uri) {
        const content = imageStore.readContent(uri);
        return createOcrPage(content.startsWith(SIDEWAYS_PREFIX) ? "" : content);
      },
    },
  };
}

/** Opens a library through the production migrations, with the default tags. */
export async function createTestLibrary(
  services: TestLibraryServices = createLibraryServices(),
): Promise<TestLibrary> {
  const library = await openLibrary(services, en.tags.defaultNames);
  return { ...library, imageStore: services.imageStore };
}
