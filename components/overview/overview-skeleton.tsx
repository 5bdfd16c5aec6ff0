import type { ReactNode } from "react";
import { Skeleton, SummarySkeleton } from "@/components/ui/skeleton";

/** Reserves the height of the month selector, so that the card does not move when it loads. */
export function OverviewSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="my-1.5 h-4 w-32 self-center" />
      <SummarySkeleton />
    </>
  );
}
