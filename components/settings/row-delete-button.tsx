import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";

/** For the `trailing` of a `ListRow`. */
export function RowDeleteButton(props: { label: string; onPress: () => void }): ReactNode {
  return (
    <IconButton {...props} icon={Trash2} size={18} tone="mutedForeground" className="-mx-2 -my-1" />
  );
}
