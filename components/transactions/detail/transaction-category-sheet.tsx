import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CategoryGrid } from "@/components/categories/category-grid";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useCategorizeWithUndo, useSimilarTransactions } from "@/hooks/use-categorize-transaction";
import { useHasLargeText } from "@/hooks/use-theme";
import type { Transaction } from "@/lib/db/schema/transactions";

/** The sheet's top gap, title, switch and button. */
const CONTROLS_HEIGHT = 290;

/** The grid scrolls within this height, so that Save stays in view on a small phone. */
function useMaxGridHeight(): number | undefined {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Large controls would leave the grid no room, so the whole sheet scrolls instead.
  return useHasLargeText() ? undefined : height - top - bottom - CONTROLS_HEIGHT;
}

/** Says what "Apply to similar" changes. Undefined until the transactions are counted. */
function useSimilarHint(transaction: Transaction, categoryId: string): string | undefined {
  const { t } = useTranslation();
  const { data: similar } = useSimilarTransactions(transaction, categoryId);
  if (!similar) return undefined;
  const name = transaction.merchantName;
  const count = similar.changedCount;
  if (count === 0) return t("transactions.similar.futureOnly", { name });
  const scope = similar.hasOtherMerchants ? "severalMerchants" : "sameMerchant";
  return t(`transactions.similar.${scope}`, { name, count });
}

type TransactionCategorySheetProps = { transaction: Transaction; onClose: () => void };

export function TransactionCategorySheet({
  transaction,
  onClose,
}: TransactionCategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useState(transaction.categoryId);
  const [appliesToSimilar, setAppliesToSimilar] = useState(true);
  const maxGridHeight = useMaxGridHeight();
  const similarHint = useSimilarHint(transaction, categoryId);
  const { mutate: categorize, isPending } = useCategorizeWithUndo(transaction.merchantName);
  return (
    <Sheet title={t("common.category")} onClose={onClose}>
      <ScrollView nestedScrollEnabled style={{ maxHeight: maxGridHeight }}>
        <CategoryGrid selectedCategoryId={categoryId} onSelect={setCategoryId} />
      </ScrollView>
      <View className="-mx-4 -my-2">
        <SwitchRow
          title={t("transactions.similar.title")}
          subtitle={similarHint}
          isOn={appliesToSimilar}
          onChange={setAppliesToSimilar}
        />
      </View>
      <Button
        label={t("common.save")}
        isLoading={isPending}
        onPress={() =>
          categorize({ id: transaction.id, categoryId, appliesToSimilar }, { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
