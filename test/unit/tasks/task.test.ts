import { createSubtask, createTask, forEachChunk, TaskCancelledError } from "@/lib/tasks/task";

afterEach(() => jest.restoreAllMocks());

describe("tasks", () => {
  it("stops at the next chunk after cancellation", async () => {
    const controller = new AbortController();
    const processChunk = jest.fn(() => controller.abort());

    const result = forEachChunk(
      [1, 2, 3],
      createTask({ signal: controller.signal }),
      processChunk,
      1,
    );

    await expect(result).rejects.toBeInstanceOf(TaskCancelledError);
    expect(processChunk).toHaveBeenCalledTimes(1);
  });

  it("reports progress only when its time slice is used up", async () => {
    const now = jest.spyOn(Date, "now").mockReturnValue(0);
    const onProgress = jest.fn();
    const task = createTask({ onProgress });

    await task.checkpoint(0.1);
    now.mockReturnValue(50);
    await task.checkpoint(0.2);

    expect(onProgress.mock.calls).toEqual([[0.2]]);
  });

  it.each([
    [20, 0],
    [30, 1],
  ])("after a first unit of %i ms, yields %i times", async (unitMs, yieldCount) => {
    const now = jest.spyOn(Date, "now").mockReturnValue(0);
    const onProgress = jest.fn();
    const task = createTask({ onProgress });

    now.mockReturnValue(unitMs);
    await task.checkpoint(0.1);

    expect(onProgress).toHaveBeenCalledTimes(yieldCount);
  });

  it("maps a subtask's progress into its share of the parent", async () => {
    const checkpoint = jest.fn();
    await createSubtask({ checkpoint }, 0.5, 1).checkpoint(0.5);
    expect(checkpoint).toHaveBeenCalledWith(0.75);
  });
});
