/** The outcome of an operation with expected failures. The UI translates `errorCode`. */
export type Result<Value, ErrorCode extends string> =
  { ok: true; value: Value } | { ok: false; errorCode: ErrorCode };
