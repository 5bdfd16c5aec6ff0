import type { ReactNode } from "react";
import { Screen, ScrollContent, TabHeader } from "@/components/ui/screen";
import { SummarySkeleton } from "@/components/ui/skeleton";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function OverviewRoute(): ReactNode {
  return (
    <Screen header={<TabHeader title="Overview" />}>
      <ScrollContent>
        <SummarySkeleton />
      </ScrollContent>
    </Screen>
  );
}
