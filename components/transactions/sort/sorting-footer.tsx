import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCategory } from "@/hooks/use-categories";
import type { MerchantSorting, SortingStep } from "@/hooks/use-merchant-sorting";
import { goBack } from "@/lib/navigation";

/** Replaces a toast, which would cover the categories of the next merchant. */
function StepResult({ step: { merchant, change } }: { step: SortingStep }): ReactNode {
  const { t } = useTranslation();
  const name = merchant.merchantName;
  const category = useCategory(change?.categoryId)?.name;
  const message = change
    ? t("transactions.similar.ruleToast", { name, category })
    : t("transactions.sort.skippedMerchant", { name });

  useAnnouncement(message);

  return (
    <Text
      variant="caption"
      tone="mutedForeground"
      numberOfLines={1}
      ellipsizeMode="middle"
      className="-mt-1 text-center"
    >
      {message}
    </Text>
  );
}

export function SortingFooter({ sorting }: { sorting: MerchantSorting }): ReactNode {
  const { t } = useTranslation();
  const { currentMerchant, lastStep, undoLastStep, skipMerchant } = sorting;
  const isAllSorted = sorting.query.data?.summary.merchantCount === 0;
  return (
    <>
      {lastStep && <StepResult step={lastStep} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon={Undo2}
          label={t("common.undo")}
          isDisabled={!lastStep}
          onPress={undoLastStep}
          className="min-w-[45%] grow"
        />
        <Button
          variant={isAllSorted ? "primary" : "secondary"}
          label={t(currentMerchant ? "transactions.sort.skip" : "transactions.sort.done")}
          onPress={currentMerchant ? skipMerchant : goBack}
          className="min-w-[45%] grow"
        />
      </View>
    </>
  );
}
