import { type DateRange, getEnclosingRange, type IsoDate } from "@/lib/dates/iso-date";
import { createSubtask, forEachChunk, type Task } from "@/lib/tasks/task";

const CHUNK_SIZE = 5000;

/** Returns the range of the dates of `rows`, or null without rows. It adds no progress to `task`. */
export async function findDateRange(
  rows: readonly { date: IsoDate }[],
  task: Task,
): Promise<DateRange | null> {
  const bounds: IsoDate[] = [];
  const addBounds = (chunk: typeof rows): void => {
    const range = getEnclosingRange(chunk.map(({ date }) => date));
    if (range) bounds.push(range.startDate, range.endDate);
  };
  await forEachChunk(rows, createSubtask(task, 0, 0), addBounds, CHUNK_SIZE);
  return getEnclosingRange(bounds);
}
