import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Returns `CHROMIUM_PATH` when it is set, otherwise the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" }: Record<string, string | undefined> = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`No file exists at CHROMIUM_PATH=${CHROMIUM_PATH}`);
  }

  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}
