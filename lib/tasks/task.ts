const TIME_SLICE_MS = 45;
const DEFAULT_CHUNK_SIZE = 250;

/** A long computation that shares the JavaScript thread with the UI. */
export type Task = {
  /**
   * Call between units of work with the completed fraction, from 0 to 1. Yields to the event loop
   * when another unit would overrun the time slice, and throws `TaskCancelledError` after cancellation.
   */
  checkpoint: (fraction: number) => Promise<void>;
};

type TaskOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

export class TaskCancelledError extends Error {
  constructor() {
    super("The task's signal was aborted");
  }
}

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
  let sliceStartTime = Date.now();
  let unitStartTime = sliceStartTime;
  return {
    async checkpoint(fraction) {
      const time = Date.now();
      // The next unit is expected to take as long as the last.
      const nextUnitEndTime = time + (time - unitStartTime);
      if (nextUnitEndTime - sliceStartTime >= TIME_SLICE_MS) {
        onProgress?.(fraction);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartTime = Date.now();
      }
      unitStartTime = Date.now();
      if (signal?.aborted) throw new TaskCancelledError();
    },
  };
}

/** Returns a task whose progress from 0 to 1 covers `start` to `end` of the parent `task`. */
export function createSubtask(task: Task, start: number, end: number): Task {
  return { checkpoint: (fraction) => task.checkpoint(start + fraction * (end - start)) };
}

/** Passes `items` to `processChunk` in order, with a checkpoint after each chunk. */
export async function forEachChunk<Item>(
  items: readonly Item[],
  task: Task,
  processChunk: (chunk: Item[], startIndex: number) => unknown,
  chunkSize: number = DEFAULT_CHUNK_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    await processChunk(items.slice(startIndex, startIndex + chunkSize), startIndex);
    await task.checkpoint(Math.min(1, (startIndex + chunkSize) / items.length));
  }
}
