import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReviewSummary } from "@/components/import/review/review-summary";
import { WizardButton } from "@/components/import/wizard-button";
import { WizardScreen } from "@/components/import/wizard-screen";
import { ListCard } from "@/components/ui/card";
import { QueryView } from "@/components/ui/query-view";
import { ScrollContent } from "@/components/ui/screen";
import { GroupLabel } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import type { ReviewedScreenshot } from "@/hooks/use-import-screenshot";
import { useScreenshotReview } from "@/hooks/use-screenshot-review";
import type { DraftRow } from "@/lib/screenshot/draft-row";
import { DraftListRow } from "./draft-list-row";
import { ImageCard } from "./image-card";
import { ImageSheet } from "./image-sheet";
import { RowEditorSheet } from "./row-editor-sheet";

export function ScreenshotReviewStep({ reviewed }: { reviewed: ReviewedScreenshot }): ReactNode {
  const { image, account } = reviewed;
  const { t } = useTranslation();
  const { drafts, confirmedRows, previewQuery, importConfirmedRows } =
    useScreenshotReview(reviewed);
  const [editedDraft, setEditedDraft] = useState<DraftRow | null>(null);
  const [isImageOpen, setIsImageOpen] = useState(false);
  const confirmedCount = confirmedRows.length;

  const footer = (
    <WizardButton
      label={
        confirmedCount > 0
          ? t("import.review.import", { count: confirmedCount })
          : t("screenshot.review.nothingConfirmed")
      }
      isDisabled={confirmedCount === 0}
      onPress={importConfirmedRows}
    />
  );
  return (
    <WizardScreen footer={footer}>
      <ScrollContent>
        <ImageCard imageUri={image.uri} onOpenImage={() => setIsImageOpen(true)} />
        <GroupLabel
          title={t("screenshot.review.confirmedCount", { confirmedCount, rowCount: drafts.length })}
        />
        <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={drafts.length} />}>
          {(preview) => (
            <ListCard>
              {drafts.map((draft) => (
                <DraftListRow
                  key={draft.lineNumber}
                  draft={draft}
                  preview={preview}
                  accountCurrency={account.currency}
                  onEdit={() => setEditedDraft(draft)}
                />
              ))}
            </ListCard>
          )}
        </QueryView>
        {/* Below the list, so that confirming a row moves no other row. */}
        <ReviewSummary accountName={account.name} rows={confirmedRows} />
      </ScrollContent>
      {isImageOpen && <ImageSheet image={image} onClose={() => setIsImageOpen(false)} />}
      {editedDraft && (
        <RowEditorSheet
          draft={editedDraft}
          reviewed={reviewed}
          onClose={() => setEditedDraft(null)}
        />
      )}
    </WizardScreen>
  );
}
