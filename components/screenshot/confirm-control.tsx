import { cx } from "class-variance-authority";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDispatch } from "react-redux";
import { Icon } from "@/components/ui/icon";
import { playSelectionHaptic } from "@/lib/haptics";
import type { DraftRow } from "@/lib/screenshot/draft-row";
import { rowConfirmationToggled } from "@/store/import-wizard-slice";

const CONTROL_CLASSES = "w-[52px] items-center pt-[19px] pl-0.5 active:opacity-60";

type ConfirmControlProps = { draft: DraftRow; description: string; onFix: () => void };

/** The row's checkbox. An invalid row has a button that opens its editor instead. */
export function ConfirmControl({ draft, description, onFix }: ConfirmControlProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { lineNumber, parsedRow, isConfirmed } = draft;
  if (!parsedRow) {
    const label = t("screenshot.review.fixRow", { description });
    return (
      <Pressable role="button" aria-label={label} onPress={onFix} className={CONTROL_CLASSES}>
        <Icon icon={CircleAlert} size={26} tone="negative" />
      </Pressable>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={t("screenshot.review.confirmRow", { description })}
      aria-checked={isConfirmed}
      onPress={() => {
        playSelectionHaptic();
        dispatch(rowConfirmationToggled(lineNumber));
      }}
      className={CONTROL_CLASSES}
    >
      <View
        className={cx(
          "h-6 w-6 items-center justify-center rounded-full border-2",
          isConfirmed ? "border-primary bg-primary" : "border-muted-foreground bg-card",
        )}
      >
        {isConfirmed && <Icon icon={Check} size={16} tone="onPrimary" />}
      </View>
    </Pressable>
  );
}
