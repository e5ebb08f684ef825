import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "i18n/native", "plugins"];
// React Native ships the Hermes compiler for Linux as an x86-64 binary only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

/** Without LOG_EVENTS, the CLI writes its log under `workingDirectory`. */
function runExpo(workingDirectory: string, logPath: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      LOG_EVENTS: logPath,
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Runs on a copy, because prebuild writes into its project and can edit package.json. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );
  runExpo(outputDirectory, `${outputDirectory}.log`, ["prebuild", "--no-install"]);
}

export function exportBundles(outputDirectory: string): void {
  const bytecodeArguments = HAS_HERMES_COMPILER ? [] : ["--no-bytecode"];
  runExpo(PROJECT_ROOT, `${outputDirectory}.log`, [
    "export",
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...bytecodeArguments,
  ]);
}
