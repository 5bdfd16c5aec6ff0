import type { ComponentProps, ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useImportTask } from "@/hooks/use-import-task";

/** The main button of a step. It shows a spinner while the wizard's work runs. */
export function WizardButton(props: ComponentProps<typeof Button>): ReactNode {
  const { progress } = useImportTask();
  return <Button {...props} isLoading={progress !== null} />;
}
