import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";

type MerchantLinkRowProps = { merchantName: string; subtitle: string; onPress: () => void };

export function MerchantLinkRow({
  merchantName,
  subtitle,
  onPress,
}: MerchantLinkRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={Store} />}
      title={merchantName}
      subtitle={subtitle}
      hasChevron
      onPress={onPress}
    />
  );
}
