import { type Task, TaskCancelledError } from "@/lib/tasks/task";
import { SUPPORTED_ENCODINGS } from "../encodings";

const CHUNK_BYTES = 256 * 1024;
const DETECTION_SAMPLE_BYTES = 4096;
const MIN_CONFIDENCE = 20;
/** The WHATWG standard decodes Latin-1 as this superset. */
const LATIN_1 = "windows-1252";

type DecodedText = { text: string; encoding: string };

/** Decodes with `encoding`, else by byte order mark, else as strict UTF-8, else as chardet says. */
export async function decodeText(
  bytes: Uint8Array,
  task: Task,
  encoding?: string,
): Promise<DecodedText> {
  const { getBOMEncoding } = await import("@exodus/bytes/encoding.js");
  const knownEncoding = encoding ?? getBOMEncoding(bytes);
  if (knownEncoding) return decodeChunks(bytes, knownEncoding, false, task);
  try {
    return await decodeChunks(bytes, "utf-8", true, task);
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return decodeChunks(bytes, await detectLegacyEncoding(bytes), false, task);
  }
}

async function decodeChunks(
  bytes: Uint8Array,
  encoding: string,
  fatal: boolean,
  task: Task,
): Promise<DecodedText> {
  const { TextDecoder } = await import("@exodus/bytes/encoding.js");
  const decoder = new TextDecoder(encoding, { fatal });
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    chunks.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    await task.checkpoint(offset / bytes.length);
  }
  return { text: chunks.join(""), encoding };
}

async function detectLegacyEncoding(bytes: Uint8Array): Promise<string> {
  const { analyse } = await import("chardet");
  const { normalizeEncoding } = await import("@exodus/bytes/encoding.js");
  // chardet is slow, so it gets a small sample, from the first line that is not ASCII.
  const start =
    bytes.lastIndexOf(
      0x0a,
      bytes.findIndex((byte) => byte > 0x7f),
    ) + 1;
  const [match] = analyse(bytes.subarray(start, start + DETECTION_SAMPLE_BYTES));
  const name = match && match.confidence >= MIN_CONFIDENCE ? normalizeEncoding(match.name) : null;
  return SUPPORTED_ENCODINGS.find((supported) => supported === name) ?? LATIN_1;
}
