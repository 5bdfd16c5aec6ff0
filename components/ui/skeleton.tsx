import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, ListCard } from "./card";

const BAR_HEIGHTS = [52, 44, 60, 50, 68, 80, 66, 52, 58, 70, 62, 88];

/** A grey placeholder for content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={cx("rounded-lg bg-muted", className)} />;
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const rowKeys = Array.from({ length: rowCount }, (_, index) => `row-${index}`);
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <ListCard>
        {rowKeys.map((key) => (
          <View key={key} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
            <Skeleton className="h-3.5 w-14" />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

/** The shape of a screen that has a large figure and bars above a list. */
export function SummarySkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Card className="gap-3">
        <Skeleton className="h-3 w-16" />
        <Skeleton className="h-9 w-44" />
        <View className="flex-row h-32 items-end gap-2">
          {[...BAR_HEIGHTS.entries()].map(([position, height]) => (
            <View key={position} className="flex-1 rounded-md bg-muted" style={{ height }} />
          ))}
        </View>
        <Skeleton className="mt-8 h-10 w-full" />
      </Card>
      <ListSkeleton rowCount={4} />
    </View>
  );
}

/** The shape of a card with a large figure above a list. */
export function TotalSkeleton(): ReactNode {
  return (
    <>
      <Card className="gap-3">
        <Skeleton className="h-3 w-36" />
        <Skeleton className="h-9 w-32" />
        <Skeleton className="mt-4 h-10 w-full" />
      </Card>
      <Skeleton className="mt-3 ml-1 h-3 w-20" />
      <ListSkeleton rowCount={5} />
    </>
  );
}

/** The shape of an icon, a name and a large figure above a short list. */
export function DetailSkeleton(): ReactNode {
  return (
    <>
      <View className="items-center gap-3 pb-2">
        <Skeleton className="h-14 w-14" />
        <Skeleton className="h-4 w-32" />
        <Skeleton className="h-8 w-40" />
        <Skeleton className="h-3 w-44" />
      </View>
      <ListSkeleton rowCount={3} />
    </>
  );
}
