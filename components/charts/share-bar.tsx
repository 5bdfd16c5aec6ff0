import type { ReactNode } from "react";
import { View } from "react-native";
import { sumBy } from "@/lib/collections";

const MIN_VISIBLE_SHARE = 0.001;

export type ShareSegment = { key: string; share: number; color: string };

/** Parts of a whole, side by side. What the segments leave over is drawn in grey. */
export function ShareBar({ segments }: { segments: ShareSegment[] }): ReactNode {
  const remainingShare = 1 - sumBy(segments, ({ share }) => share);
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5">
      {segments.map(({ key, share, color }) => (
        <View
          key={key}
          className="min-w-1 rounded-full"
          style={{ flexGrow: share, backgroundColor: color }}
        />
      ))}
      {remainingShare > MIN_VISIBLE_SHARE && (
        <View className="rounded-full bg-muted" style={{ flexGrow: remainingShare }} />
      )}
    </View>
  );
}
