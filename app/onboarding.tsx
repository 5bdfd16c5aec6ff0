import { type ReactNode, useState } from "react";
import { BaseCurrencyStep } from "@/components/onboarding/base-currency-step";
import { IntroPanels } from "@/components/onboarding/intro-panels";
import { useCompleteOnboarding } from "@/hooks/use-complete-onboarding";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function OnboardingRoute(): ReactNode {
  const [isIntroFinished, setIsIntroFinished] = useState(false);
  const { mutate, isPending, isSuccess } = useCompleteOnboarding();
  if (!isIntroFinished) return <IntroPanels onFinish={() => setIsIntroFinished(true)} />;
  return (
    <BaseCurrencyStep
      isSaving={isPending || isSuccess}
      onStart={mutate}
      onBack={() => setIsIntroFinished(false)}
    />
  );
}
