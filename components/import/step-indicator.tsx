import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { WizardStep } from "@/store/import-wizard-slice";

type StepIndicatorProps = { steps: WizardStep[]; currentStep: WizardStep };

export function StepIndicator({ steps, currentStep }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const currentIndex = steps.indexOf(currentStep);
  const label = t("import.stepPosition", {
    position: currentIndex + 1,
    total: steps.length,
    name: t(`import.steps.${currentStep}`),
  });
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1.5 px-5 pb-3">
      {steps.map((step, index) => (
        <View key={step} className="flex-1 gap-2">
          <View
            className={cx(
              "h-1 rounded-full",
              index <= currentIndex ? "bg-primary" : "bg-chart-inactive",
            )}
          />
          <Text
            variant="micro"
            tone={step === currentStep ? "foreground" : "mutedForeground"}
            maxFontSizeMultiplier={1.3}
          >
            {t(`import.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
