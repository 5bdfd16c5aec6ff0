import { type ReactNode, useEffect } from "react";
import { useDispatch } from "react-redux";
import { FailureScreen } from "@/components/screenshot/failure-screen";
import { ScreenshotReviewStep } from "@/components/screenshot/screenshot-review-step";
import { useImportFile } from "@/hooks/use-import-file";
import { useImportMapping } from "@/hooks/use-import-mapping";
import { useImportReview } from "@/hooks/use-import-review";
import { useImportScreenshot } from "@/hooks/use-import-screenshot";
import { ImportTaskContext, useImportTaskState } from "@/hooks/use-import-task";
import { wizardClosed } from "@/store/import-wizard-slice";
import { useAppSelector } from "@/store/store";
import { AccountStep } from "./account-step";
import { MappingStep } from "./mapping/mapping-step";
import { ReviewStep } from "./review/review-step";
import { SourceStep } from "./source-step";

/** Each hook holds the result of one step, which the next step starts from. */
function CurrentStep(): ReactNode {
  const { source, step } = useAppSelector((state) => state.importWizard);
  const { file, chooseFile } = useImportFile();
  const { mapped, openMapping, actions } = useImportMapping();
  const { reviewed, openReview } = useImportReview();
  const screenshotImport = useImportScreenshot();
  const { screenshot, failure, chooseScreenshot, clearFailure } = screenshotImport;

  if (source === "file") {
    if (step === "account" && file) {
      return (
        <AccountStep
          sourceName={file.fileName}
          onContinue={(account) => openMapping(file, account)}
        />
      );
    }
    if (step === "mapping" && mapped) {
      return (
        <MappingStep
          mapped={mapped}
          actions={actions}
          onContinue={(statement) => openReview(mapped, statement)}
        />
      );
    }
    if (step === "review" && reviewed) return <ReviewStep reviewed={reviewed} />;
  }
  if (source === "screenshot") {
    if (step === "account" && screenshot) {
      return (
        <AccountStep
          sourceName={screenshot.image.name}
          onContinue={(account) => screenshotImport.openReview(screenshot, account)}
        />
      );
    }
    if (step === "review" && screenshotImport.reviewed) {
      return <ScreenshotReviewStep reviewed={screenshotImport.reviewed} />;
    }
  }
  if (failure) {
    return (
      <FailureScreen
        failure={failure}
        onPickFile={() => {
          clearFailure();
          void chooseFile();
        }}
        onPickScreenshot={chooseScreenshot}
        onBack={clearFailure}
      />
    );
  }
  return <SourceStep onPickFile={chooseFile} onPickScreenshot={chooseScreenshot} />;
}

export function ImportWizard(): ReactNode {
  const dispatch = useDispatch();
  const importTask = useImportTaskState();
  useEffect(() => {
    return () => {
      dispatch(wizardClosed());
    };
  }, [dispatch]);
  return (
    <ImportTaskContext value={importTask}>
      <CurrentStep />
    </ImportTaskContext>
  );
}
