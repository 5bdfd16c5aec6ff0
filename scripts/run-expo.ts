import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "..");

/** Runs the Expo CLI offline in `projectDirectory`. Throws when it exits with an error. */
export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}

/** Creates an empty directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "tallyglass-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
