import { createCategorySchema } from "@/lib/validation/category-schema";

const schema = createCategorySchema(["Eating out", "Café"]);
const parseName = (name: string) => schema.safeParse({ name, color: "#B0709F", icon: "tag" });

describe("createCategorySchema", () => {
  it.each([
    ["Pets", "Pets"],
    ["  Days   out ", "Days out"],
    ["x".repeat(30), "x".repeat(30)],
    ["食費", "食費"],
  ])("accepts %j as %j", (name, expected) => {
    expect(parseName(name).data?.name).toBe(expected);
  });

  it.each([
    ["", "nameRequired"],
    [" \t ", "nameRequired"],
    ["x".repeat(31), "nameTooLong"],
    ["EATING OUT", "nameTaken"],
    [" eating   out ", "nameTaken"],
    ["cafe", "nameTaken"],
    ["Éating out", "nameTaken"],
  ])("refuses %j with %s", (name, errorKey) => {
    expect(parseName(name).error?.issues[0]?.message).toBe(
      `settings.categories.errors.${errorKey}`,
    );
  });
});
