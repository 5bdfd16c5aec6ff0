import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccountFilterChip } from "@/components/accounts/account-filter-chip";
import { CategoryFilterChip } from "@/components/categories/category-filter-chip";
import { ChipRow, FilterChip } from "@/components/ui/filter-chip";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { RankingSelection } from "@/lib/reports/top-expenses-report";

type RankingControlsProps = {
  selection: RankingSelection;
  onChange: (changes: Partial<RankingSelection>) => void;
};

export function RankingControls({ selection, onChange }: RankingControlsProps): ReactNode {
  const { t } = useTranslation();
  const { grouping, accountId, categoryId, isRecurringHidden } = selection;
  return (
    <View className="gap-3 px-5 pb-3">
      <SegmentedControl
        label={t("analysis.topExpenses.grouping")}
        options={[
          { value: "payments", label: t("analysis.topExpenses.payments") },
          { value: "merchants", label: t("analysis.topExpenses.merchants") },
        ]}
        value={grouping}
        onChange={(value) => onChange({ grouping: value })}
      />
      <ChipRow>
        <AccountFilterChip accountId={accountId} onChange={(id) => onChange({ accountId: id })} />
        <CategoryFilterChip
          categoryId={categoryId}
          onChange={(id) => onChange({ categoryId: id })}
        />
        <FilterChip
          isToggle
          label={t("analysis.topExpenses.hideRecurring")}
          isActive={isRecurringHidden}
          onPress={() => onChange({ isRecurringHidden: !isRecurringHidden })}
        />
      </ChipRow>
    </View>
  );
}
