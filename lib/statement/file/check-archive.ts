import { Unzip, UnzipInflate } from "fflate";
import type { Task } from "@/lib/tasks/task";
import { MAX_INFLATED_BYTES } from "../limits";
import type { ReadErrorCode } from "../statement-table";

/** Deflate expands at most 1,032 times, so one chunk inflates to about 8 MB at most. */
const CHUNK_BYTES = 8 * 1024;

/**
 * Returns why SheetJS must not be given this zip file, or null. The inflated bytes are counted,
 * because the sizes that an archive declares can be false.
 */
export async function checkArchive(bytes: Uint8Array, task: Task): Promise<ReadErrorCode | null> {
  let inflatedBytes = 0;
  let openEntryCount = 0;
  let isWorkbook = false;
  const unzip = new Unzip((entry) => {
    isWorkbook ||= entry.name.startsWith("xl/");
    openEntryCount += 1;
    entry.ondata = (error, data, isFinal) => {
      if (error) throw error;
      inflatedBytes += data.length;
      if (isFinal) openEntryCount -= 1;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    try {
      unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch {
      return "damaged";
    }
    if (inflatedBytes > MAX_INFLATED_BYTES) return "inflation_limit";
    await task.checkpoint(offset / bytes.length);
  }
  if (openEntryCount > 0 || inflatedBytes === 0) return "damaged";
  return isWorkbook ? null : "unsupported_format";
}
