import { splitLines } from "@/lib/statement/file/split-lines";
import { createTask } from "@/lib/tasks/task";

it.each(["\n", "\r", "\r\n", "\r\r\n"])(
  "keeps lines that end in %j whole across chunks",
  async (ending) => {
    // Lines of 13 characters put a chunk boundary at every position of a line.
    const lines = Array.from({ length: 70_000 }, () => "x".repeat(13 - ending.length));
    const result = await splitLines(lines.join(ending), createTask());
    expect(result.ok && result.value.join() === lines.join()).toBe(true);
  },
);

it("refuses a line of more than 2,000 quotes", async () => {
  expect(await splitLines('" '.repeat(2001), createTask())).toEqual({
    ok: false,
    errorCode: "line_too_long",
  });
});
