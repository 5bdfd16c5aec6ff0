import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { ListSkeleton, Skeleton } from "@/components/ui/skeleton";

/** The shape of a card with a large figure above a list. */
export function RecurringSkeleton(): ReactNode {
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
