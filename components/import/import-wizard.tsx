import { type ReactNode, useEffect } from "react";
import { useDispatch } from "react-redux";
import { useImportFile } from "@/hooks/use-import-file";
import { useImportMapping } from "@/hooks/use-import-mapping";
import { useImportReview } from "@/hooks/use-import-review";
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
  return <SourceStep onPickFile={chooseFile} />;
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
