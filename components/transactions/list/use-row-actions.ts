import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDeleteWithUndo, useSetExcludedWithUndo } from "@/hooks/use-transaction";
import type { ListedTransaction } from "@/lib/db/transaction-list";
import type { RowAction } from "./swipeable-row";

/** Returns a function that lists a row's actions. The whole list shares one pair of mutations. */
export function useRowActions(): (transaction: ListedTransaction) => RowAction[] {
  const { t } = useTranslation();
  const { mutate: setExcluded } = useSetExcludedWithUndo();
  const { mutate: deleteTransaction } = useDeleteWithUndo();
  return ({ id, excluded }) => [
    {
      name: "toggleExcluded",
      label: t(excluded ? "transactions.include" : "transactions.exclude"),
      icon: excluded ? Eye : EyeOff,
      onPress: () => setExcluded({ id, excluded: !excluded }),
    },
    {
      name: "delete",
      label: t("common.delete"),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteTransaction(id),
    },
  ];
}
