import { strFromU8 } from "fflate";
import type { ReadErrorCode } from "../statement-table";

const HEAD_LENGTH = 2048;
const COMPOUND_FILE_SIGNATURE = "\xd0\xcf\x11\xe0";
const COMPOUND_ENTRY_LENGTH = 128;
const ENCRYPTED_ENTRY_NAME = [..."EncryptedPackage"].join("\0");

const REFUSED_KINDS: [RegExp, ReadErrorCode][] = [
  [/^\s{0,16}%PDF-/, "pdf"],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif1|avif))/s, "image"],
  // Many banks serve an HTML table or an XML spreadsheet under the name .xls.
  [/^(?:\xef\xbb\xbf)?\s*<.*(?:<table|office:(?:excel|spreadsheet))/is, "xls"],
  // "<Date>,<Amount>" is a header and not markup.
  [
    /^(?:\xef\xbb\xbf)?\s*(?:<(?![\w ]{1,40}>[,;])[?!a-z]|OFXHEADER|!Type:|\{\\rtf|[[{]\s*["{])/i,
    "unsupported_format",
  ],
];

const toLatin1 = (bytes: Uint8Array) => strFromU8(bytes, true);

/** Decides from the bytes what a file is, or why it cannot be imported. */
export function detectFileKind(bytes: Uint8Array): "text" | "zip" | ReadErrorCode {
  const head = toLatin1(bytes.subarray(0, HEAD_LENGTH));
  if (head.startsWith("PK\x03\x04")) return "zip";
  if (head.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return hasEncryptedPackage(bytes) ? "password_protected" : "xls";
  }
  return REFUSED_KINDS.find(([pattern]) => pattern.test(head))?.[1] ?? "text";
}

/** An encrypted .xlsx is a compound file, like .xls, with a directory entry of this name. */
function hasEncryptedPackage(bytes: Uint8Array): boolean {
  for (let offset = 0; offset < bytes.length; offset += COMPOUND_ENTRY_LENGTH) {
    if (bytes[offset] !== ENCRYPTED_ENTRY_NAME.charCodeAt(0)) continue;
    const name = toLatin1(bytes.subarray(offset, offset + ENCRYPTED_ENTRY_NAME.length));
    if (name === ENCRYPTED_ENTRY_NAME) return true;
  }
  return false;
}
