import ChevronLeft from "lucide-react-native/icons/chevron-left";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useDispatch } from "react-redux";
import { Banner } from "@/components/ui/banner";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, StackHeader } from "@/components/ui/screen";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useImportTask } from "@/hooks/use-import-task";
import { goBack } from "@/lib/navigation";
import {
  hasSourceChoices,
  sourceClosed,
  stepOpened,
  WIZARD_STEPS,
  wizardClosed,
} from "@/store/import-wizard-slice";
import { useAppSelector } from "@/store/store";
import { ProgressCard } from "./progress-card";
import { StepIndicator } from "./step-indicator";

/** Stays above the step's scrolling content, so that it is seen wherever the user has scrolled. */
function WizardError({ message }: { message: string }): ReactNode {
  return (
    <ScrollView
      className="mt-1 mb-3 max-h-[35%] shrink-0 grow-0"
      contentContainerClassName="px-5"
      bounces={false}
    >
      <Banner icon={CircleAlert} tone="negative" message={message} />
    </ScrollView>
  );
}

type WizardScreenProps = {
  footer?: ReactNode;
  /** Replaces stepping back, for a screen inside a step. */
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of every step: header, step indicator, inline error, progress and going back. */
export function WizardScreen({ footer, onBack, children }: WizardScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { progress, errorKey, cancelTask, setErrorKey } = useImportTask();
  const wizard = useAppSelector((state) => state.importWizard);
  const { source, step, newAccount } = wizard;
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const steps = WIZARD_STEPS[step === "source" ? "file" : source];
  const previousStep = steps[steps.indexOf(step) - 1];
  const activity = progress?.activity === "picking" ? undefined : progress?.activity;

  const canGoBack = previousStep !== undefined || onBack !== undefined;
  // Returning to Source drops the choices about the file or image; closing drops the typed name.
  const wouldLoseInput =
    previousStep === "source"
      ? hasSourceChoices(wizard)
      : !previousStep && newAccount.name.trim() !== "";

  function leaveStep(): void {
    if (previousStep === "source") dispatch(sourceClosed());
    else if (previousStep) dispatch(stepOpened(previousStep));
    else goBack();
  }

  function discardInput(): void {
    dispatch(wizardClosed());
    if (!previousStep) goBack();
  }

  function stepBack(): void {
    setErrorKey(null);
    if (activity) cancelTask();
    else if (onBack) onBack();
    else if (wouldLoseInput) setIsDiscardOpen(true);
    else leaveStep();
  }
  useBackHandler(stepBack);

  const backButton = (
    <IconButton
      icon={canGoBack ? ChevronLeft : X}
      label={t(canGoBack ? "common.back" : "common.close")}
      onPress={stepBack}
    />
  );
  const header = (
    <>
      <StackHeader title={t("import.title")} leading={backButton} />
      <StepIndicator steps={steps} currentStep={step} />
      {errorKey && <WizardError message={t(errorKey)} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      {progress && activity && (
        <ProgressCard
          label={t(`import.progress.${activity}`)}
          fraction={progress.fraction}
          onCancel={cancelTask}
        />
      )}
      {isDiscardOpen && (
        <ConfirmDialog
          title={t("import.discard.title")}
          message={t("import.discard.message")}
          confirmLabel={t("import.discard.confirm")}
          cancelLabel={t("import.discard.cancel")}
          onConfirm={discardInput}
          onCancel={() => setIsDiscardOpen(false)}
        />
      )}
    </Screen>
  );
}
