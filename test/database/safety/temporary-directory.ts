import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Gives each test of the calling suite an empty directory. Returns the getter of its path. */
export function registerTemporaryDirectory(): () => string {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tallyglass-"));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return () => directory;
}
