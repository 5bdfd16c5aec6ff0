import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import type { StatusTone } from "@/components/ui/status-tone";
import type { DraftRow } from "@/lib/screenshot/draft-row";

type DraftBadgesProps = { draft: DraftRow; accountCurrency: string; isLikelyDuplicate: boolean };

/** Marks what a row lacks and what deserves a second look. Renders nothing for a plain row. */
export function DraftBadges(props: DraftBadgesProps): ReactNode {
  const { draft, accountCurrency, isLikelyDuplicate } = props;
  const { invalidFields, assumptions, currency } = draft;
  const { t } = useTranslation(undefined, { keyPrefix: "screenshot" });
  const badges: { label: string; tone: StatusTone }[] = [];
  for (const field of invalidFields) {
    badges.push({ label: t(`invalidFields.${field}`), tone: "negative" });
  }
  for (const assumption of assumptions) {
    badges.push({ label: t(`assumptions.${assumption}`), tone: "warning" });
  }
  if (currency !== accountCurrency) {
    badges.push({ label: t("review.otherCurrency", { currency }), tone: "warning" });
  }
  if (isLikelyDuplicate) badges.push({ label: t("review.likelyDuplicate"), tone: "warning" });
  if (badges.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
