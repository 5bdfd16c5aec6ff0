import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";

type MerchantLinkRowProps = { merchantName: string; onPress: () => void };

export function MerchantLinkRow({ merchantName, onPress }: MerchantLinkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={Store} />}
      title={merchantName}
      subtitle={t("transactions.merchantTrend")}
      hasChevron
      onPress={onPress}
    />
  );
}
