/** Defers `create` to the first call, so that start-up builds no lookup table. */
export function createLazy<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => {
    value ??= create();
    return value;
  };
}
