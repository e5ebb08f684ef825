import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Returns `CHROMIUM_PATH` when it is set, otherwise the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`No file exists at CHROMIUM_PATH=${configuredPath}`);
  }

  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}
