import { deletePickerCopies } from "@/lib/services/delete-picker-copies";

const mockDirectoryPaths = new Set<string>();

jest.mock("expo-file-system", () => {
  const { posix } = jest.requireActual<typeof import("node:path")>("node:path");
  class Directory {
    path: string;
    constructor(...segments: (string | Directory)[]) {
      this.path = posix.join(...segments.map(String));
    }
    get name() {
      return posix.basename(this.path);
    }
    get parentDirectory() {
      return new Directory(posix.dirname(this.path));
    }
    get exists() {
      return mockDirectoryPaths.has(this.path);
    }
    list() {
      if (!this.exists) throw new Error(`${this.path} does not exist`);
      const childPaths = [...mockDirectoryPaths].filter(
        (path) => posix.dirname(path) === this.path,
      );
      return childPaths.map((path) => new Directory(path));
    }
    delete() {
      if (!mockDirectoryPaths.delete(this.path)) throw new Error(`${this.path} does not exist`);
    }
    toString() {
      return this.path;
    }
  }
  const Paths = { cache: new Directory("/app/Caches"), document: new Directory("/app/Documents") };
  return { Directory, Paths };
});

async function listDirectoriesAfterDeletion(directoryPaths: string[]): Promise<string[]> {
  mockDirectoryPaths.clear();
  for (const path of directoryPaths) mockDirectoryPaths.add(path);
  await deletePickerCopies();
  return [...mockDirectoryPaths];
}

describe("deletePickerCopies", () => {
  it("deletes both pickers' cache directories", async () => {
    const directoryPaths = ["/app/Caches/DocumentPicker", "/app/Caches/ImagePicker"];
    expect(await listDirectoriesAfterDeletion(directoryPaths)).toEqual([]);
  });

  it("deletes the inbox that iOS copies documents to", async () => {
    const directoryPaths = ["/app/tmp", "/app/tmp/app.tallyglass-Inbox"];
    expect(await listDirectoriesAfterDeletion(directoryPaths)).toEqual(["/app/tmp"]);
  });

  it("leaves every other directory alone", async () => {
    const directoryPaths = ["/app/Documents/SQLite", "/app/Caches/Fonts", "/app/tmp", "/app/tmp/a"];
    expect(await listDirectoriesAfterDeletion(directoryPaths)).toEqual(directoryPaths);
  });

  it("succeeds when nothing has been picked", async () => {
    expect(await listDirectoriesAfterDeletion([])).toEqual([]);
  });
});
