import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";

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
      onPress={() => router.push({ pathname: "/settings/rates", params: { currency } })}
    />
  );
}
