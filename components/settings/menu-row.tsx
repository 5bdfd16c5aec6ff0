import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

type MenuRowProps = {
  icon: LucideIcon;
  title: string;
  value: string;
  /** Draws `value` as a warning badge. */
  isWarning?: boolean;
  onPress: () => void;
};

export function MenuRow({ icon, title, value, isWarning, onPress }: MenuRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      leading={<IconTile icon={icon} size="small" />}
      value={isWarning && <Badge tone="warning" label={value} />}
      trailing={!isWarning && <Text tone="mutedForeground">{value}</Text>}
      isMultiline
      hasChevron
      onPress={onPress}
    />
  );
}
