/** The tinted background that goes with each text tone of a badge or banner. */
export const TINT_CLASSES = {
  accent: "bg-accent/[0.12]",
  positive: "bg-positive/[0.12]",
  negative: "bg-negative/[0.12]",
  warning: "bg-warning/[0.12]",
  mutedForeground: "bg-muted/100",
} as const;

export type StatusTone = keyof typeof TINT_CLASSES;
