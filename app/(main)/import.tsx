import type { ReactNode } from "react";
import { ImportWizard } from "@/components/import/import-wizard";
import { OverlayHost } from "@/components/ui/overlay-host";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function ImportRoute(): ReactNode {
  return (
    <OverlayHost>
      <ImportWizard />
    </OverlayHost>
  );
}
