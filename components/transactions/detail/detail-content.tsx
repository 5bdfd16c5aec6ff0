import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { TransactionDetail } from "@/lib/db/transactions";
import { openRateField } from "@/lib/navigation";
import { DetailSummary } from "./detail-summary";
import { EditCard } from "./edit-card";
import { LinksCard } from "./links-card";
import { StatementCard } from "./statement-card";

type DetailContentProps = { detail: TransactionDetail; isDeleting: boolean; onDelete: () => void };

export function DetailContent({ detail, isDeleting, onDelete }: DetailContentProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = detail.transaction;
  return (
    <>
      <DetailSummary detail={detail} />
      {detail.baseAmountMinor === null && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t("transactions.detail.missingRate", { currency })}
          detail={t("transactions.detail.missingRateHint")}
          onPress={() => openRateField(currency)}
        />
      )}
      <EditCard detail={detail} />
      <LinksCard detail={detail} />
      <StatementCard detail={detail} />
      <Button
        variant="ghostDestructive"
        icon={Trash}
        label={t("transactions.detail.delete")}
        isLoading={isDeleting}
        onPress={onDelete}
      />
    </>
  );
}
