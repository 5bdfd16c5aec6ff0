import ImageOff from "lucide-react-native/icons/image-off";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { WizardScreen } from "@/components/import/wizard-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen";
import type { ScreenshotFailure } from "@/hooks/use-import-screenshot";

type FailureScreenProps = {
  failure: ScreenshotFailure;
  onPickFile: () => void;
  onPickScreenshot: () => void;
  onBack: () => void;
};

/** Explains why a screenshot gave no rows, and offers a file import. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  const { failure, onPickFile, onPickScreenshot, onBack } = props;
  const { t } = useTranslation(undefined, { keyPrefix: "screenshot.failure" });
  const footer = (
    <>
      <Button label={t("importFile")} onPress={onPickFile} />
      <Button variant="secondary" label={t(`${failure}.retry`)} onPress={onPickScreenshot} />
    </>
  );
  return (
    <WizardScreen footer={footer} onBack={onBack}>
      <ScrollContent>
        <EmptyState
          icon={failure === "refused" ? ImageOff : ScanSearch}
          title={t(`${failure}.title`)}
          message={t(`${failure}.message`)}
        />
      </ScrollContent>
    </WizardScreen>
  );
}
