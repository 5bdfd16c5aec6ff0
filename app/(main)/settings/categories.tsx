import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoryTile } from "@/components/categories/category-tile";
import { CategorySheet } from "@/components/settings/category-sheet";
import { SettingsList } from "@/components/settings/settings-list";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Screen, StackHeader } from "@/components/ui/screen";
import { useCategorySummaries } from "@/hooks/use-categories";
import type { CategorySummary } from "@/lib/db/categories";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function CategorySettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useCategorySummaries();
  const [editor, setEditor] = useState<{ category?: CategorySummary } | null>(null);
  return (
    <Screen
      header={<StackHeader title={t("settings.categories.title")} />}
      footer={
        query.data && (
          <Button icon={Plus} label={t("settings.categories.add")} onPress={() => setEditor({})} />
        )
      }
    >
      <SettingsList
        query={query}
        getKey={({ id }) => id}
        renderRow={(category) => (
          <ListRow
            title={category.name}
            subtitle={
              category.transactionCount > 0
                ? t("common.transactionCount", { count: category.transactionCount })
                : t("settings.categories.unused")
            }
            leading={<CategoryTile category={category} />}
            hasChevron
            onPress={() => setEditor({ category })}
          />
        )}
      />
      {editor && query.data && (
        <CategorySheet
          category={editor.category}
          otherCategories={query.data.filter(({ id }) => id !== editor.category?.id)}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
