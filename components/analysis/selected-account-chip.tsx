import type { ReactNode } from "react";
import { AccountFilterChip } from "@/components/accounts/account-filter-chip";
import { ChipRow } from "@/components/ui/filter-chip";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";

type SelectedAccountChipProps = {
  selection: AnalysisSelection;
  onChange: (selection: AnalysisSelection) => void;
};

/** Shows that a screen covers one account only, and lets the user widen it. */
export function SelectedAccountChip({ selection, onChange }: SelectedAccountChipProps): ReactNode {
  if (!selection.accountId) return null;
  return (
    <ChipRow>
      <AccountFilterChip
        accountId={selection.accountId}
        onChange={(accountId) => onChange({ month: selection.month, accountId })}
      />
    </ChipRow>
  );
}
