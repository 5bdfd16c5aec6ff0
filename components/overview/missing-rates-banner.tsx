import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { openRateField } from "@/lib/navigation";

export function MissingRatesBanner({ currencies }: { currencies: string[] }): ReactNode {
  const { t } = useTranslation();
  const [currency] = currencies;
  if (!currency) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={t("overview.ratesMissing", { currencies: currencies.join(", ") })}
      detail={t("overview.ratesMissingDetail")}
      onPress={() => openRateField(currency)}
    />
  );
}
