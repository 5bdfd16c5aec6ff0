/** The colours that a category can have, by hue. They include every system category's colour. */
export const CATEGORY_COLORS = [
  { name: "red", color: "#E5555F" },
  { name: "brick", color: "#B5655B" },
  { name: "orange", color: "#E8742C" },
  { name: "brown", color: "#A8794B" },
  { name: "gold", color: "#B8860B" },
  { name: "olive", color: "#7A962B" },
  { name: "green", color: "#2FA866" },
  { name: "teal", color: "#1A9E82" },
  { name: "cyan", color: "#17A2B5" },
  { name: "blue", color: "#3B8EF0" },
  { name: "indigo", color: "#5B78F0" },
  { name: "violet", color: "#8468F5" },
  { name: "purple", color: "#B45BE0" },
  { name: "pink", color: "#E0569B" },
  { name: "mauve", color: "#B0709F" },
  { name: "steel", color: "#5E8FA8" },
  { name: "slate", color: "#6F86A8" },
  { name: "grey", color: "#8A8A96" },
] as const;

/** Returns a colour that is not in `usedColors`, so that a new category stands apart in charts. */
export function suggestCategoryColor(usedColors: readonly string[]): string {
  const unusedEntry = CATEGORY_COLORS.find(({ color }) => !usedColors.includes(color));
  return (unusedEntry ?? CATEGORY_COLORS[0]).color;
}
