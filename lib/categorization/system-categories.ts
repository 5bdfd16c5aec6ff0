/** The built-in categories, in display order. Their names are in `locales/en/categories.json`. */
export const SYSTEM_CATEGORIES = [
  { key: "groceries", color: "#2FA866", icon: "shopping-basket" },
  { key: "eating_out", color: "#E8742C", icon: "utensils" },
  { key: "transport", color: "#3B8EF0", icon: "car" },
  { key: "shopping", color: "#E0569B", icon: "shopping-bag" },
  { key: "housing", color: "#8468F5", icon: "house" },
  { key: "utilities", color: "#B8860B", icon: "zap" },
  { key: "health", color: "#E5555F", icon: "heart-pulse" },
  { key: "entertainment", color: "#B45BE0", icon: "clapperboard" },
  { key: "software", color: "#5B78F0", icon: "app-window" },
  { key: "travel", color: "#17A2B5", icon: "plane" },
  { key: "insurance", color: "#5E8FA8", icon: "shield" },
  { key: "education", color: "#A8794B", icon: "graduation-cap" },
  { key: "fees", color: "#B5655B", icon: "landmark" },
  { key: "cash", color: "#7A962B", icon: "banknote" },
  { key: "transfers", color: "#6F86A8", icon: "arrow-left-right" },
  { key: "income", color: "#1A9E82", icon: "wallet" },
  { key: "uncategorised", color: "#8A8A96", icon: "circle-dashed" },
] as const;

/** The same in every database, so that a partial index can name it. */
export const UNCATEGORISED_ID = "e34bcbca-d1cb-4a82-8c86-855371a77cdc";

export type CategoryKey = (typeof SYSTEM_CATEGORIES)[number]["key"];

export const CATEGORY_SOURCES = ["rule", "learned", "default", "manual"] as const;

export type CategorySource = (typeof CATEGORY_SOURCES)[number];
