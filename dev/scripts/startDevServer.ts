import { spawn } from "node:child_process";
import path from "node:path";

import { PREVIEW_OPTIONS } from "@/dev/previewOptions";

import { copyOcrAssets } from "./copyOcrAssets";

const DEV_DIRECTORY = path.resolve(__dirname, "..");

const OFFLINE_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Without this, Expo CLI downloads React Native DevTools even when EXPO_OFFLINE is set.
  EXPO_UNSTABLE_HEADLESS: "1",
};

function printUsage(): void {
  console.log("Keepline preview. Open the address below in one tab, at phone size.");
  console.log("Options, as query parameters:\n");
  for (const [name, { values, description }] of Object.entries(PREVIEW_OPTIONS)) {
    console.log(`  ${description.padEnd(36)}?${name}=${values.join("|")}`);
  }
  console.log();
}

function startExpo(extraArguments: string[]): void {
  const expoArguments = ["start", DEV_DIRECTORY, "--web", "--localhost", ...extraArguments];
  const expoProcess = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: "inherit",
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  expoProcess.on("exit", (exitCode) => process.exit(exitCode ?? 1));
}

copyOcrAssets(path.join(DEV_DIRECTORY, "public", "ocr"));
printUsage();
startExpo(process.argv.slice(2));
