import { forEachChunk, type Task } from "@/lib/tasks/task";

const tableGetters: (() => object)[] = [];

/** Defers `create` to the first call, so that start-up builds no lookup table. */
export function createLazy<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  const getValue = (): Value => {
    value ??= create();
    return value;
  };
  tableGetters.push(getValue);
  return getValue;
}

/** Builds the tables one by one. Their first use would otherwise build most of them in one block. */
export function buildLazyTables(task: Task): Promise<void> {
  return forEachChunk(tableGetters, task, ([getTable]) => getTable?.(), 1);
}
