import { File, Paths } from "expo-file-system";

import { listFilesRecursively, resetDeviceFileSystem } from "@/tests/support/deviceFileSystem";

import { getImageFile, prepareImageDirectory, writeImageFile } from "./imageDirectory";

/** After `moveCount` moves, no move takes effect. No clean-up does either, as in a killed process. */
function simulateCrash(moveCount: number) {
  const { moveSync } = File.prototype;
  const throwCrash = () => {
    throw new Error("The process was killed");
  };
  const moveSpy = jest.spyOn(File.prototype, "moveSync").mockImplementation(throwCrash);
  for (let index = 0; index < moveCount; index += 1) moveSpy.mockImplementationOnce(moveSync);
  jest.spyOn(File.prototype, "delete").mockImplementation(throwCrash);
}

beforeEach(() => {
  resetDeviceFileSystem();
  prepareImageDirectory();
});

test.each([
  [0, "previous"],
  [1, "previous"],
  [2, "new"],
])(
  "a crash after %i moves leaves only the %s version at the next launch",
  async (moveCount, expected) => {
    getImageFile("page.jpg").write("previous");
    simulateCrash(moveCount);
    await Promise.allSettled([writeImageFile("page.jpg", (file) => file.write("new"))]);
    jest.restoreAllMocks();

    prepareImageDirectory();

    expect(await getImageFile("page.jpg").text()).toBe(expected);
    expect(listFilesRecursively(Paths.document)).toEqual(["page.jpg"]);
  },
);
