import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { ErrorState } from "./empty-state";
import { Screen, ScrollContent, StackHeader } from "./screen";

/** Every route exports this as `ErrorBoundary`, so one broken screen leaves the rest usable. */
export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <ErrorState onRetry={retry} />
      </ScrollContent>
    </Screen>
  );
}
