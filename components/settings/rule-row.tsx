import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryTile } from "@/components/categories/category-tile";
import { ListRow } from "@/components/ui/list-row";
import type { RuleWithCategory } from "@/hooks/use-category-rules";
import { RowDeleteButton } from "./row-delete-button";

type RuleRowProps = RuleWithCategory & { onDelete: () => void };

export function RuleRow({ rule, category, onDelete }: RuleRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={rule.pattern}
      subtitle={t("settings.rules.uses", { category: category.name, count: rule.hits })}
      leading={<CategoryTile category={category} />}
      isMultiline
      trailing={
        <RowDeleteButton
          label={t("settings.rules.delete", { pattern: rule.pattern })}
          onPress={onDelete}
        />
      }
    />
  );
}
